import { View } from 'react-native';
import type { Colors } from '../design/colors';
import { createStyleHook } from '../design/theme';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
  color?: keyof Colors;
  /** Sets a value that is words, such as "Not known", smaller than a number. */
  isText?: boolean;
}

interface StatRowProps {
  stats: readonly Stat[];
}

/** Two or three figures side by side. */
export function StatRow({ stats }: StatRowProps) {
  const styles = useStyles();
  return (
    <Card style={styles.row}>
      {stats.map(({ label, value, unit, color, isText }, statIndex) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
          style={[styles.stat, statIndex > 0 && styles.dividedStat]}
        >
          <View style={styles.value}>
            <AppText variant={isText ? 'bodyStrong' : 'readout'} color={color} isCentered>
              {value}
              {unit !== undefined && (
                <AppText variant="detail" color="textSecondary">{` ${unit}`}</AppText>
              )}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: spacing.md },
  stat: { flex: 1, paddingHorizontal: spacing.xs },
  dividedStat: { borderLeftWidth: 1, borderLeftColor: colors.border },
  value: { minHeight: 34, justifyContent: 'center' },
}));
