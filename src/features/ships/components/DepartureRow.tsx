import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/design/tokens';
import type { Departure } from '../../content/core';
import { formatRoute } from '../services/departureTexts';
import { OnwardCalls } from './OnwardCalls';

interface DepartureRowProps {
  departure: Departure;
  hasDeparted?: boolean;
}

/** One departure. A tap shows the rest of its trip, where the timetable has it. */
export const DepartureRow = memo(function DepartureRow({
  departure,
  hasDeparted = false,
}: DepartureRowProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { time, direction, line, onwardCalls } = departure;
  const route = formatRoute(departure, t);
  const label = [t('ships.departureLabel', { time, direction, line }), route]
    .filter(Boolean)
    .join(', ');
  const color = hasDeparted ? 'textSecondary' : 'text';

  const content = (
    <>
      <AppText variant="heading" color={color} isTabular style={styles.time}>
        {time}
      </AppText>
      <View style={styles.texts}>
        <View style={styles.directionRow}>
          <AppText color={color} style={styles.direction}>
            {direction}
          </AppText>
          {line !== '' && <Badge label={line} tone={hasDeparted ? 'neutral' : 'ship'} />}
        </View>
        {route !== null && (
          <AppText variant="detail" color="textSecondary" numberOfLines={1}>
            {route}
          </AppText>
        )}
      </View>
    </>
  );

  if (!onwardCalls) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <View>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        {content}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
      </Touchable>
      {isExpanded && <OnwardCalls calls={onwardCalls} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  time: { minWidth: 54 },
  texts: { flex: 1 },
  directionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  direction: { flexGrow: 1, flexShrink: 1 },
});
