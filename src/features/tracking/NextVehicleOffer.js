import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { badgeWidthFor, Button, SectionLabel } from '../../components';
import { colours, radius, space } from '../../config/theme';
import { MODES } from '../../format/modes';
import { useServerQuery } from '../../hooks/useServerQuery';
import { DepartureRow } from '../departures/DepartureRow';
import { currentDepartures } from '../departures/departureState';
import { BOARD_REFRESH_MS } from '../departures/useBoard';
import { useOpenDeparture } from '../departures/useOpenDeparture';

// A station's board has both directions of a line, so only the same destination will do.
function nextLike(trip, departures, now) {
  return currentDepartures(departures, now).find(
    ({ status, departure }) =>
      status !== 'cancelled' &&
      departure.tripId !== trip.id &&
      departure.headsign === trip.headsign,
  );
}

// Any line will do. At a busy stop none may be in the first 20 rows, so its own line is then asked for.
function useNextLike(trip, stopId, now) {
  const board = {
    path: `/stops/${encodeURIComponent(stopId)}/departures`,
    everyMs: BOARD_REFRESH_MS,
  };
  const nextIn = ({ data }) => data && nextLike(trip, data.departures, now);
  const anyLine = useServerQuery(board);
  const ownLine = useServerQuery({
    ...board,
    params: { line: trip.routeShortName },
    enabled: Boolean(anyLine.data) && !nextIn(anyLine),
  });
  return {
    next: nextIn(anyLine) ?? nextIn(ownLine),
    stop: (anyLine.data ?? ownLine.data)?.stop,
    isLoading: anyLine.isLoading || ownLine.isLoading,
  };
}

// What to do instead, once the tracked vehicle is of no more use.
export function NextVehicleOffer({ trip, stopId, now }) {
  const navigation = useNavigation();
  const follow = useOpenDeparture('replace');
  const { next, stop, isLoading } = useNextLike(trip, stopId, now);
  if (isLoading) return null;

  if (!next) {
    return (
      <Button
        small
        variant="secondary"
        label="See other departures"
        style={styles.offer}
        onPress={() => navigation.popTo('StopBoard', { stopId })}
      />
    );
  }

  return (
    <View style={[styles.offer, styles.card]}>
      <SectionLabel
        style={styles.label}
      >{`Next ${MODES[next.departure.mode].vehicle}`}</SectionLabel>
      <DepartureRow
        state={next}
        stopMode={stop.mode}
        badgeWidth={badgeWidthFor([next.departure.routeShortName])}
        onPress={follow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { marginHorizontal: space.md, marginBottom: space.md },
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.border,
  },
  label: { paddingTop: 10, paddingBottom: 0 },
});
