import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { createStyleHook } from '../../../shared/design/theme';
import { radii, shadows, spacing } from '../../../shared/design/tokens';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';

interface MapControlsProps {
  isFollowing: boolean;
  onCentre: () => void;
  onZoomBy: (zoomStep: number) => void;
  onShowLayers: () => void;
}

/** The actions at the bottom left and the control column at the bottom right. */
export function MapControls({ isFollowing, onCentre, onZoomBy, onShowLayers }: MapControlsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <View style={styles.actions}>
        <Button
          icon="anchor"
          label={t('map.controls.anchor')}
          onPress={() => navigation.navigate('AnchorGuard')}
          maxFontScale={1.4}
          style={styles.anchorButton}
        />
        <IconButton
          variant="floating"
          icon="lifebuoy"
          tone="danger"
          label={t('map.controls.emergency')}
          onPress={() => navigation.navigate('Emergency')}
        />
        <IconButton
          variant="floating"
          icon="map-marker-star"
          tone="point"
          label={t('map.controls.myPoints')}
          onPress={() => navigation.navigate('MyPoints')}
        />
      </View>
      <View style={styles.column}>
        <ButtonPair
          upper={
            <IconButton
              icon="magnify"
              label={t('map.controls.search')}
              onPress={() => navigation.navigate('Search')}
            />
          }
          lower={
            <IconButton
              icon="layers-outline"
              label={t('map.controls.layers')}
              onPress={onShowLayers}
            />
          }
        />
        <ButtonPair
          upper={
            <IconButton icon="plus" label={t('map.controls.zoomIn')} onPress={() => onZoomBy(1)} />
          }
          lower={
            <IconButton
              icon="minus"
              label={t('map.controls.zoomOut')}
              onPress={() => onZoomBy(-1)}
            />
          }
        />
        <IconButton
          variant="floating"
          icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
          tone={isFollowing ? 'primary' : undefined}
          label={t('map.controls.centre')}
          onPress={onCentre}
        />
      </View>
    </View>
  );
}

interface ButtonPairProps {
  upper: ReactNode;
  lower: ReactNode;
}

function ButtonPair({ upper, lower }: ButtonPairProps) {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      {upper}
      <View style={styles.divider} />
      {lower}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  actions: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  anchorButton: { flexShrink: 1, boxShadow: shadows.floating },
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
  pair: { borderRadius: radii.md, backgroundColor: colors.surface, boxShadow: shadows.floating },
  divider: { height: 1, marginHorizontal: spacing.sm, backgroundColor: colors.border },
}));
