import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MapChip } from '../../../shared/components/MapChip';
import { spacing } from '../../../shared/design/tokens';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useIsOnline } from '../../../shared/services/useIsOnline';
import { AnchorBanner, AnchorChip } from '../../anchor';
import { PackOffer } from '../../offline';
import { useSetting } from '../../settings';
import { useZonesStore, ZoneBanners, ZoneChips } from '../../zones';
import { PositionChip } from './PositionChip';
import { SpeedBar } from './SpeedBar';

const MAX_WIDTH = 410;

interface StatusOverlayProps {
  onEnableLocation: () => void;
  onShowCurrentRules: () => void;
  onShowLayers: () => void;
}

/** The cards at the top of the map: speed, banners in order of urgency, then status chips. */
export function StatusOverlay({
  onEnableLocation,
  onShowCurrentRules,
  onShowLayers,
}: StatusOverlayProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const sport = useSetting('sport');
  const isSpeedWarningEnabled = useSetting('speedWarning');
  const hasZoneWarning = useZonesStore(
    (state) =>
      state.isSpeedWarningOn || state.sportBanZone !== null || state.exclusionZone !== null,
  );
  const isOnMotorboat = sport === 'none' || sport === 'wakeboard';

  return (
    <View style={styles.stack}>
      <SpeedBar />
      <AnchorBanner />
      <ZoneBanners />
      <View style={styles.chips}>
        <PositionChip onEnableLocation={onEnableLocation} />
        <AnchorChip />
        <ZoneChips onPress={onShowCurrentRules} />
        {!isOnline && <MapChip icon="cloud-off-outline" label={t('common.offline')} />}
        {isOnMotorboat && !isSpeedWarningEnabled && (
          <MapChip
            icon="bell-off-outline"
            tone="warning"
            label={t('map.status.speedWarningOff')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
        {sport !== 'none' && !hasZoneWarning && (
          <MapChip
            icon="information-outline"
            tone="sport"
            label={t('map.status.localBans')}
            onPress={onShowLayers}
          />
        )}
      </View>
      <PackOffer />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { maxWidth: MAX_WIDTH, gap: spacing.sm, pointerEvents: 'box-none' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, pointerEvents: 'box-none' },
});
