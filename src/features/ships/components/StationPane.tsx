import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/design/tokens';
import type { StationSchedule } from '../services/stationSchedule';
import { ShowOnMapButton } from './ShowOnMapButton';
import { StationHeader } from './StationHeader';
import { StationTimetable } from './StationTimetable';

interface StationPaneProps {
  schedule: StationSchedule;
}

/** The detail beside the list in the wide layout. */
export function StationPane({ schedule }: StationPaneProps) {
  const header = (
    <View style={styles.header}>
      <View style={styles.title}>
        <StationHeader station={schedule.station} />
      </View>
      <ShowOnMapButton stationId={schedule.station.id} />
    </View>
  );
  return <StationTimetable schedule={schedule} header={header} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
