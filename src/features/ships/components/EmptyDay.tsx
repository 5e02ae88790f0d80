import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import type { IconName } from '../../../shared/components/Icon';
import { Notice } from '../../../shared/components/Notice';
import { spacing } from '../../../shared/design/tokens';
import { selectText } from '../../../shared/i18n/language';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { useOperatorLink } from '../hooks/useOperatorLink';
import { formatDay } from '../services/departureTexts';
import type { ServiceDay } from '../services/serviceCalendar';
import {
  findNextServiceDate,
  getEmptyReason,
  type EmptyReason,
  type StationSchedule,
  type SwissNow,
} from '../services/stationSchedule';

const ICONS: Record<EmptyReason, IconName> = {
  notCovered: 'calendar-question',
  noService: 'calendar-remove',
  allDeparted: 'weather-night',
};

interface EmptyDayProps {
  schedule: StationSchedule;
  day: ServiceDay;
  now: SwissNow;
  onSelectDate: (date: string) => void;
}

/** Says why `day` has no departure to show, and leads to the operator or to a day that has one. */
export function EmptyDay({ schedule, day, now, onSelectDate }: EmptyDayProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { operator } = schedule;
  const { action: operatorAction, failureDialog } = useOperatorLink(operator);
  const reason = getEmptyReason(schedule, day);
  const nextDate = useMemo(() => findNextServiceDate(schedule, day.date), [schedule, day.date]);
  const nextDateAction =
    nextDate === null
      ? undefined
      : {
          label: t('ships.showDay', { date: formatDay(nextDate, now, language, t) }),
          onPress: () => onSelectDate(nextDate),
        };
  const isNotCovered = reason === 'notCovered';
  const note = selectText(language, operator?.note, operator?.noteEn);

  return (
    <View style={styles.container}>
      <EmptyState
        icon={ICONS[reason]}
        tone="ship"
        title={t(`ships.empty.${reason}.title`)}
        message={t(`ships.empty.${reason}.message`)}
        action={isNotCovered ? operatorAction : (nextDateAction ?? operatorAction)}
      />
      {isNotCovered && note !== undefined && <Notice tone="neutral" message={note} />}
      {isNotCovered && nextDateAction && <Button variant="text" tone="ship" {...nextDateAction} />}
      {failureDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
