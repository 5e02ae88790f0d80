import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Notice } from '../../../shared/components/Notice';
import { createStyleHook } from '../../../shared/design/theme';
import { spacing } from '../../../shared/design/tokens';
import { formatLatLon, type LatLon } from '../../../shared/geo/coordinates';
import { useContentStore } from '../../content';
import { describePosition } from '../services/describePosition';
import { formatLv95, toLv95 } from '../services/lv95';

interface PositionReadoutProps {
  position: LatLon;
}

/** `position` in words, in WGS84 and in LV95, as far as each applies there. */
export function PositionReadout({ position }: PositionReadoutProps) {
  const { t } = useTranslation();
  const labels = useContentStore((state) => state.shoreline.labels);
  const stations = useContentStore((state) => state.bundle.shipStations);
  const description = useMemo(() => {
    const landmarks = [...stations, ...labels.filter((label) => label.kind !== 'water')];
    return describePosition(position, landmarks, t);
  }, [labels, position, stations, t]);
  const lv95Position = toLv95(position);

  return (
    <>
      {description === null ? (
        <Notice icon="map-marker-off-outline" message={t('contacts.position.outside')} />
      ) : (
        <AppText variant="title" selectable>
          {description}
        </AppText>
      )}
      <CoordinateLine label={t('contacts.position.wgs84')} value={formatLatLon(position)} />
      {lv95Position && (
        <CoordinateLine label={t('contacts.position.lv95')} value={formatLv95(lv95Position)} />
      )}
    </>
  );
}

function CoordinateLine({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="title" isTabular selectable>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  line: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
