import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { spacing } from '../../../shared/design/tokens';
import { useSetting, useUpdateSettings } from '../hooks/useSettings';
import { SPORT_PROFILES, type SportProfile } from '../services/settingsSchema';

/** Chooses the sport profile, as a row of a ListGroup. */
export function SportPicker() {
  const { t } = useTranslation();
  const sport = useSetting('sport');
  const isSpeedWarningOn = useSetting('speedWarning');
  const updateSettings = useUpdateSettings();
  const [isOfferVisible, setOfferVisible] = useState(false);

  function selectSport(selectedSport: SportProfile) {
    void updateSettings({ sport: selectedSport });
    // Speed limits bind motor vessels only.
    const isUnpowered = selectedSport === 'kite' || selectedSport === 'windsurf';
    setOfferVisible(isUnpowered && isSpeedWarningOn);
  }

  function turnOffSpeedWarning() {
    void updateSettings({ speedWarning: false });
    setOfferVisible(false);
  }

  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong">{t('menu.sport.title')}</AppText>
      <AppText variant="detail" color="textSecondary" style={styles.description}>
        {t('menu.sport.description')}
      </AppText>
      <SegmentedControl
        label={t('menu.sport.title')}
        options={SPORT_PROFILES.map((value) => ({ value, label: t(`common.sports.${value}`) }))}
        value={sport}
        onChange={selectSport}
      />
      {isOfferVisible && (
        <ConfirmDialog
          title={t('menu.sport.offerTitle')}
          message={t('menu.sport.offerMessage')}
          confirmLabel={t('menu.sport.turnOff')}
          cancelLabel={t('menu.sport.keepOn')}
          onConfirm={turnOffSpeedWarning}
          onCancel={() => setOfferVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  description: { marginBottom: spacing.sm },
});
