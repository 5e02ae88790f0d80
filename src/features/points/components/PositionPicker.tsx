import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { IconButton } from '../../../shared/components/IconButton';
import { createStyleHook } from '../../../shared/design/theme';
import { radii, shadows, spacing } from '../../../shared/design/tokens';
import { formatLatLon, type LatLon } from '../../../shared/geo/coordinates';
import type { MapHandle, MapMarker } from '../../../shared/map/mapTypes';
import { MapView } from '../../../shared/map/MapView';
import { useCurrentFix } from '../hooks/useCurrentFix';
import type { PointDraft } from '../services/pointSchema';
import { FixProblemDialog } from './FixProblemDialog';

const PIN_ID = 'draft';
const INITIAL_ZOOM = 14;

interface PositionPickerProps {
  draft: PointDraft;
  onChange: (position: LatLon) => void;
}

/** A small map whose pin follows a drag, a tap or the user's own position. */
export function PositionPicker({ draft: { category, lat, lon }, onChange }: PositionPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const map = useRef<MapHandle>(null);
  const { readPosition, problem, dismissProblem } = useCurrentFix();
  const [initialCamera] = useState({ center: { lat, lon }, zoom: INITIAL_ZOOM });
  const label = t('points.editor.pin');
  const markers = useMemo<MapMarker[]>(
    () => [{ id: PIN_ID, kind: category, position: { lat, lon }, label, isDraggable: true }],
    [category, label, lat, lon],
  );

  function moveToOwnPosition() {
    const position = readPosition();
    if (!position) return;
    onChange(position);
    map.current?.moveCamera({ center: position });
  }

  return (
    <View style={styles.card}>
      <View style={styles.map}>
        <MapView
          ref={map}
          initialCamera={initialCamera}
          markers={markers}
          selectedMarkerId={PIN_ID}
          onPress={onChange}
          onMarkerDragEnd={(_markerId, position) => onChange(position)}
        />
      </View>
      <View style={styles.caption}>
        <View style={styles.texts}>
          <AppText variant="label" isTabular maxFontSizeMultiplier={1.3}>
            {formatLatLon({ lat, lon })}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('points.editor.moveHint')}
          </AppText>
        </View>
        <IconButton
          icon="crosshairs-gps"
          tone="primary"
          label={t('points.editor.useMyPosition')}
          onPress={moveToOwnPosition}
        />
      </View>
      {problem && <FixProblemDialog problem={problem} onClose={dismissProblem} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  map: { flex: 1, minHeight: 64, overflow: 'hidden' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 2,
  },
  texts: { flex: 1 },
}));
