import { StyleSheet } from 'react-native';
import type { Tone } from '../design/colors';
import { useTheme } from '../design/theme';
import { radii, shadows, sizes } from '../design/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read out by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` lies on the map. */
  variant?: 'plain' | 'tinted' | 'floating';
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const variantStyles = {
    plain: null,
    tinted: { backgroundColor: colors[`${tone ?? 'neutral'}Tint`] },
    floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variantStyles[variant]]}
    >
      <Icon name={icon} color={tone ?? 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
