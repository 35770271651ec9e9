import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components';
import { TransitMap } from '../../components/map/TransitMap';
import { space } from '../../config/theme';
import { lineColours, lineOf } from '../../format/lineColours';
import { useRiderLocation } from '../location/LocationProvider';
import { FoldedStops } from '../trips/FoldedStops';
import { LineStopRow } from '../trips/LineStopRow';

// A longer list is folded to its two ends, so that the timetable starts on the first screen.
const LONGEST_UNFOLDED = 6;

function RouteMap({ direction: { headsign, polyline, stops }, colour }) {
  const lines = useMemo(() => [{ polyline, colour }], [polyline, colour]);
  const pins = useMemo(
    () => [stops[0], stops.at(-1)].map((stop) => ({ ...stop, colour, large: true })),
    [stops, colour],
  );
  const { position } = useRiderLocation();
  return (
    <TransitMap
      label={`Map of the route to ${headsign}`}
      lines={lines}
      pins={pins}
      rider={position}
      interactive={false}
      style={styles.map}
    />
  );
}

// Where one direction of a route goes: a small map over its stops.
export const RouteOutline = memo(function RouteOutline({ route, direction }) {
  const navigation = useNavigation();
  const [isUnfolded, setUnfolded] = useState(false);
  const { stops } = direction;
  const colour = lineColours(lineOf(route)).fill;

  const stopRow = (stop, index) => (
    <LineStopRow
      key={index}
      testID="route-stop"
      name={stop.name}
      colour={colour}
      above={index > 0 && 'solid'}
      below={index < stops.length - 1 && 'solid'}
      onPress={() => navigation.push('StopBoard', { stopId: stop.id })}
    />
  );
  const fold = (
    <FoldedStops
      key="fold"
      label={`Show all ${stops.length} stops`}
      colour={colour}
      above="solid"
      below="solid"
      onPress={() => setUnfolded(true)}
    />
  );

  return (
    <Card style={styles.card}>
      <RouteMap direction={direction} colour={colour} />
      {isUnfolded || stops.length <= LONGEST_UNFOLDED
        ? stops.map(stopRow)
        : [stopRow(stops[0], 0), fold, stopRow(stops.at(-1), stops.length - 1)]}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginTop: space.md },
  map: { height: 170 },
});
