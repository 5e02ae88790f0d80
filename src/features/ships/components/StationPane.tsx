import { StyleSheet, View } from 'react-native';
import { contentStyles } from '../../../shared/components/ScrollContent';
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
  return (
    <>
      <View style={[contentStyles.container, styles.header]}>
        <View style={styles.title}>
          <StationHeader station={schedule.station} />
        </View>
        <ShowOnMapButton stationId={schedule.station.id} />
      </View>
      <StationTimetable schedule={schedule} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 0, flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.sm },
  title: { flex: 1 },
});
