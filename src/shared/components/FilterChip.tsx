import { View } from 'react-native';
import { createStyleHook } from '../design/theme';
import { radii, sizes, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `radio` for one of several, `checkbox` for an independent filter. */
  role?: 'radio' | 'checkbox';
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
}: FilterChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  const shownIcon = isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {shownIcon && <Icon name={shownIcon} size={18} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  touchArea: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
