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

// What to do instead, once the tracked vehicle is of no more use.
export function NextOfLine({ trip, stopId, now }) {
  const navigation = useNavigation();
  const follow = useOpenDeparture('replace');
  const { data, isLoading } = useServerQuery({
    path: `/stops/${encodeURIComponent(stopId)}/departures`,
    params: { line: trip.mode === 'rail' ? undefined : trip.routeShortName },
    everyMs: BOARD_REFRESH_MS,
  });
  if (isLoading) return null;

  const next = data && nextLike(trip, data.departures, now);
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
        stopMode={data.stop.mode}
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
