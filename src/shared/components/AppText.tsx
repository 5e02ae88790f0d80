import { PixelRatio, StyleSheet, Text, type TextProps } from 'react-native';
import type { Colors } from '../design/colors';
import { useTheme } from '../design/theme';
import { typography } from '../design/tokens';

/** Body text follows the system up to 200 %. Larger text grows less, as it does on Android 14. */
const MAX_SCALED_FONT_SIZE = 32;
const MIN_FONT_SCALE_LIMIT = 1.3;
const MAX_FONT_SCALE_LIMIT = 2;

function getFontScaleLimit(fontSize: number): number {
  const scale = MAX_SCALED_FONT_SIZE / fontSize;
  return Math.min(MAX_FONT_SCALE_LIMIT, Math.max(MIN_FONT_SCALE_LIMIT, scale));
}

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
  return (
    <Text
      maxFontSizeMultiplier={getFontScaleLimit(typography[variant].fontSize)}
      // Android otherwise ignores soft hyphens and cuts long German words anywhere.
      android_hyphenationFrequency={PixelRatio.getFontScale() > 1 ? 'normal' : 'none'}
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
