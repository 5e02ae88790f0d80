import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../design/colors';
import { useTheme } from '../design/theme';
import { radii, sizes, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `filled` is the one primary action of a screen. */
  variant?: 'filled' | 'tinted' | 'outlined' | 'text';
  tone?: Tone;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Limits the label's growth where the button has no room to grow. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, its label wraps instead of being cut at large font scales. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  maxFontScale = 2,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const contentColor = variant === 'filled' ? 'onAccent' : tone;
  const variantStyles = {
    filled: { backgroundColor: colors[tone] },
    tinted: { backgroundColor: colors[`${tone}Tint`] },
    outlined: { borderColor: colors[tone], borderWidth: 1.5 },
    text: null,
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, variantStyles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={contentColor} />}
      <AppText
        variant="bodyStrong"
        color={contentColor}
        isCentered
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
