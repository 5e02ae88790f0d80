import { StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import type { Tone } from '../../../shared/design/colors';
import { useTheme } from '../../../shared/design/theme';
import { radii, spacing } from '../../../shared/design/tokens';

export const ALERT_BUTTON_HEIGHT = 80;

interface AlertButtonProps {
  label: string;
  tone: Tone;
  onPress: () => void;
}

/** The button that stops the sound, large enough for someone who has just woken up. */
export function AlertButton({ label, tone, onPress }: AlertButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[tone] }]}
    >
      <Icon name="volume-off" size={28} color="onAccent" />
      <AppText variant="title" color="onAccent" maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: ALERT_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});
