import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { createStyleHook } from '../../../shared/design/theme';
import { radii, spacing } from '../../../shared/design/tokens';
import { SILENCE_DURATION_MS } from '../services/anchorWatch';
import { ALERT_BUTTON_HEIGHT } from './AlertButton';

interface SilenceCountdownProps {
  remainingS: number;
}

/** Takes the place of the Silence button, so that a second tap on it hits nothing. */
export function SilenceCountdown({ remainingS }: SilenceCountdownProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingPercent = (100 * remainingS * 1000) / SILENCE_DURATION_MS;
  return (
    <View role="timer" style={styles.countdown}>
      <AppText variant="title" color="warning" isCentered isTabular maxFontSizeMultiplier={1.5}>
        {t('anchor.alert.countdown', { seconds: remainingS })}
      </AppText>
      <View style={[styles.bar, { width: `${remainingPercent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  countdown: {
    minHeight: ALERT_BUTTON_HEIGHT,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.warningTint,
  },
  bar: { position: 'absolute', left: 0, bottom: 0, height: 6, backgroundColor: colors.warning },
}));
