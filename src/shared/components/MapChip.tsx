import { View } from 'react-native';
import type { Tone } from '../design/colors';
import { createStyleHook } from '../design/theme';
import { radii, shadows, sizes, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;

interface MapChipProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

/** A status pill that floats on the map. */
export function MapChip({ icon, label, tone = 'neutral', onPress }: MapChipProps) {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="label" isTabular maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </>
  );
  if (!onPress) return <View style={styles.chip}>{content}</View>;
  return (
    <Touchable
      aria-label={label}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      onPress={onPress}
      style={styles.chip}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  label: { flexShrink: 1 },
}));
