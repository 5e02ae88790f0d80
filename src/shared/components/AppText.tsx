import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Colors } from '../design/colors';
import { useTheme } from '../design/theme';
import { typography } from '../design/tokens';

/** Text that is already large grows less, so that it still fits at 200 % font scale. */
const LARGE_FONT_SIZE = 28;
const LARGE_TEXT_MAX_SCALE = 1.3;
const TEXT_MAX_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof Colors;
  /** Gives all digits one width, so that a changing number does not jitter. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isTabular = variant === 'readout' || variant === 'readoutLarge',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? LARGE_TEXT_MAX_SCALE : TEXT_MAX_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
