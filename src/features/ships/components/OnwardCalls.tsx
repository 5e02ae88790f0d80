import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { createStyleHook } from '../../../shared/design/theme';
import { radii, spacing } from '../../../shared/design/tokens';
import type { Departure } from '../../content/core';

const DOT_SIZE = 10;

interface OnwardCallsProps {
  calls: NonNullable<Departure['onwardCalls']>;
}

/** The rest of a trip as a line with one dot per call. */
export function OnwardCalls({ calls }: OnwardCallsProps) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {calls.map(({ stationName, time }, callIndex) => {
        const isLast = callIndex === calls.length - 1;
        return (
          <View key={callIndex} accessible style={styles.call}>
            <AppText variant="detail" color="textSecondary" isTabular style={styles.time}>
              {time}
            </AppText>
            <View style={styles.track}>
              <View style={styles.line} />
              <View style={[styles.dot, isLast && styles.lastDot]} />
              <View style={[styles.line, isLast && styles.hiddenLine]} />
            </View>
            <AppText variant={isLast ? 'label' : 'detail'} style={styles.name}>
              {stationName}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  call: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  time: { minWidth: 50 },
  track: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.ship },
  hiddenLine: { opacity: 0 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.ship,
  },
  lastDot: { backgroundColor: colors.ship },
  name: { flex: 1, paddingVertical: 6 },
}));
