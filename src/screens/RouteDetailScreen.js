import { StyleSheet } from 'react-native';
import { ConnectionBar, Screen, Segments } from '../components';
import { space } from '../config/theme';
import { AdSlot } from '../features/ads/AdSlot';
import { DayStrip } from '../features/routes/DayStrip';
import { RouteOutline } from '../features/routes/RouteOutline';
import { destinationsOf } from '../features/routes/routeWords';
import { Timetable } from '../features/routes/Timetable';
import { useSchedule } from '../features/routes/useSchedule';
import { lineOf } from '../format/lineColours';

export function RouteDetailScreen({ route: { params } }) {
  const schedule = useSchedule(params.routeId);
  const { query, route, directions, direction } = schedule;

  const header = (
    <>
      {directions.length > 1 && (
        <Segments
          label="Direction"
          options={directions.map(({ id, headsign }) => ({ value: id, label: `To ${headsign}` }))}
          value={direction.id}
          onChange={schedule.setDirection}
          style={styles.directions}
        />
      )}
      {direction?.stops.length > 0 && <RouteOutline route={route} direction={direction} />}
    </>
  );

  return (
    <Screen
      title={route ? destinationsOf(route) : 'Route'}
      subtitle={route?.operatorName}
      line={route && lineOf(route)}
      below={
        query.error?.code !== 'not_found' && (
          <DayStrip days={schedule.days} value={schedule.date} onChange={schedule.setDate} />
        )
      }
      footer={<AdSlot />}
    >
      <ConnectionBar query={query} subject="the timetable" />
      <Timetable schedule={schedule} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  directions: { marginHorizontal: space.lg, marginTop: space.md },
});
