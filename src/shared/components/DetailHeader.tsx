import { StyleSheet, View } from 'react-native';
import type { Tone } from '../design/colors';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface DetailHeaderProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
}

/** The hero header of a detail sheet or screen. */
export function DetailHeader({ icon, tone, title, subtitle }: DetailHeaderProps) {
  return (
    <View style={styles.header}>
      <IconTile icon={icon} tone={tone} size={56} isFilled />
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
