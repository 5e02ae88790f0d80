import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../design/colors';
import { createStyleHook } from '../design/theme';
import { radii, shadows, spacing } from '../design/tokens';
import { useIsLargeText } from '../design/useIsLargeText';
import { formatDistance } from '../geo/units';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  distanceM?: number | null;
  /** Marks the card whose detail shows beside the list. */
  isSelected?: boolean;
  onPress: () => void;
  /** Extra lines under the subtitle. */
  children?: ReactNode;
}

/** One port, station or point in a list. */
export function ListCard({
  icon,
  tone,
  title,
  subtitle,
  distanceM = null,
  isSelected = false,
  onPress,
  children,
}: ListCardProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const distance = distanceM !== null && (
    <AppText variant="label" color="textSecondary" isTabular maxFontSizeMultiplier={1.4}>
      {formatDistance(distanceM)}
    </AppText>
  );
  return (
    <Touchable onPress={onPress} style={[styles.card, isSelected && styles.selectedCard]}>
      <IconTile icon={icon} tone={tone} isFilled={isSelected} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText
            variant="detail"
            color="textSecondary"
            numberOfLines={isLargeText ? undefined : 2}
          >
            {subtitle}
          </AppText>
        )}
        {isLargeText && distance}
        {children}
      </View>
      {!isLargeText && distance}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedCard: { borderColor: colors.primary },
  texts: { flex: 1, gap: 2 },
}));
