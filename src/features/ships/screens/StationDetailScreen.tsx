import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import type { StackParams } from '../../../shared/navigation/routes';
import { ShowOnMapButton } from '../components/ShowOnMapButton';
import { StationTimetable } from '../components/StationTimetable';
import { useStationSchedules } from '../hooks/useStationSchedules';

export function StationDetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackParams, 'StationDetail'>) {
  const { t } = useTranslation();
  const { stationId } = route.params;
  const schedule = useStationSchedules().get(stationId);

  // A content update can remove the station while its screen is open.
  if (!schedule) {
    return (
      <Screen title={t('ships.title')}>
        <EmptyState
          icon="ferry"
          tone="ship"
          title={t('ships.removedStation')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={schedule.station.name} headerAction={<ShowOnMapButton stationId={stationId} />}>
      <StationTimetable schedule={schedule} />
    </Screen>
  );
}
