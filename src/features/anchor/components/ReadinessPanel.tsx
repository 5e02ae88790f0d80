import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { sizes, spacing } from '../../../shared/design/tokens';
import { useTestAlarmButton } from '../hooks/useTestAlarmButton';
import { ButtonRow } from './ButtonRow';
import { ReadinessList } from './ReadinessList';

interface ReadinessPanelProps {
  onClose: () => void;
}

export function ReadinessPanel({ onClose }: ReadinessPanelProps) {
  const { t } = useTranslation();
  const testAlarmButton = useTestAlarmButton();
  return (
    <>
      <ScrollContent>
        <View style={styles.intro}>
          <AppText role="heading" variant="largeTitle">
            {t('anchor.readiness.title')}
          </AppText>
          <AppText color="textSecondary">{t('anchor.readiness.summary')}</AppText>
        </View>
        <ReadinessList />
      </ScrollContent>
      <View style={styles.footer}>
        <ButtonRow
          buttons={[
            testAlarmButton,
            { label: t('common.done'), variant: 'filled', onPress: onClose },
          ]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingVertical: spacing.xs },
  footer: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
