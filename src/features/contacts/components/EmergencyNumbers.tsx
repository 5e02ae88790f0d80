import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { createStyleHook } from '../../../shared/design/theme';
import { radii, shadows, spacing } from '../../../shared/design/tokens';
import { useLinkOpener } from '../hooks/useLinkOpener';
import { LinkFailureDialog } from './LinkFailureDialog';

// These numbers are part of the app, so that no content update can remove them.
const LAKE_RESCUE_NUMBER = '118';
const NUMBER_ROWS = [
  [
    { service: 'police', phoneNumber: '117' },
    { service: 'ambulance', phoneNumber: '144' },
  ],
  [
    { service: 'airRescue', phoneNumber: '1414' },
    { service: 'general', phoneNumber: '112' },
    { service: 'poisoning', phoneNumber: '145' },
  ],
] as const;

/** The Swiss emergency numbers. One tap dials. */
export function EmergencyNumbers() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dialNumber, failure, clearFailure } = useLinkOpener();
  const lakeRescueName = t('contacts.emergency.services.lakeRescue');
  return (
    <View style={styles.grid}>
      <Touchable
        aria-label={t('contacts.call', { name: `${lakeRescueName} ${LAKE_RESCUE_NUMBER}` })}
        onPress={() => void dialNumber(LAKE_RESCUE_NUMBER)}
        style={styles.mainButton}
      >
        <View style={styles.mainTexts}>
          <AppText variant="readoutLarge" color="onAccent">
            {LAKE_RESCUE_NUMBER}
          </AppText>
          <AppText variant="heading" color="onAccent">
            {lakeRescueName}
          </AppText>
        </View>
        <View style={styles.phoneCircle}>
          <Icon name="phone" size={26} color="danger" />
        </View>
      </Touchable>
      {NUMBER_ROWS.map((row) => (
        <View key={row[0].service} style={styles.row}>
          {row.map(({ service, phoneNumber }) => {
            const name = t(`contacts.emergency.services.${service}`);
            return (
              <Touchable
                key={service}
                aria-label={t('contacts.call', { name: `${name} ${phoneNumber}` })}
                onPress={() => void dialNumber(phoneNumber)}
                style={styles.button}
              >
                <View style={styles.number}>
                  <Icon name="phone" size={16} color="danger" />
                  <AppText variant="readout" color="danger">
                    {phoneNumber}
                  </AppText>
                </View>
                <AppText variant="label" isCentered>
                  {name}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      ))}
      <LinkFailureDialog failure={failure} onDismiss={clearFailure} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.danger,
  },
  mainTexts: { flex: 1 },
  phoneCircle: { padding: 11, borderRadius: radii.full, backgroundColor: colors.onAccent },
  button: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  number: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
