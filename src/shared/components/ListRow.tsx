import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../design/colors';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be tapped. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a ListGroup. */
export function ListRow({
  title,
  description,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size={36} />)}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
