import { StyleSheet, View } from 'react-native';
import { badgeWidthFor, LineBadge, Text } from '../../components';
import { colours, radius, space } from '../../config/theme';
import { asClockTime } from '../../format/countdown';
import { lineOf } from '../../format/lineColours';
import { clockTimeAndDay, MINUTE_MS } from '../../format/time';
import { sentence } from '../../format/words';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { departureState } from '../departures/departureState';
import { DepartureTime } from '../departures/DepartureTime';
import { serviceName } from '../planner/legs';

function stateOf({ kind, status }, now) {
  const isRiding = kind === 'ride';
  const call = isRiding ? status.arrival : status.departure;
  const isCancelled = isRiding ? status.cannotAlight : status.cannotBoard;
  const state = departureState(isCancelled ? { ...call, status: 'cancelled' } : call, now);
  // A board would have dropped the row by now. "Due" would promise a vehicle that nobody can see.
  const isOverdue = state.status === 'scheduled' && now > state.time + MINUTE_MS;
  return isOverdue ? { ...state, isOverdue, reading: asClockTime(state.time) } : state;
}

// Counts down to the next vehicle, or on board, to the rider's stop.
export function VehicleCountdown({ step, now }) {
  const isStacked = useHasLargeText();
  const { kind, ride, status } = step;
  if (kind !== 'ride' && status.hasLeft) return null;

  const state = stateOf(step, now);
  const isPast = state.isOverdue || state.status === 'cancelled' || state.note === 'delay_unknown';
  const verb = isPast ? 'Was due' : kind === 'ride' ? 'Arrives' : 'Leaves';
  const when = `${verb} ${clockTimeAndDay(state.time, now)}`;
  const place = kind === 'ride' ? ride.toName : ride.headsign;

  return (
    <View
      accessible
      role="group"
      aria-label={sentence(
        `${serviceName(ride)} to ${place}`,
        state.reading.spoken,
        state.status,
        when,
      )}
      style={[styles.vehicle, isStacked && styles.stacked]}
    >
      <LineBadge
        line={lineOf(ride)}
        width={isStacked ? undefined : badgeWidthFor([ride.routeShortName])}
      />
      <View style={!isStacked && styles.words}>
        <Text variant="heading">{place}</Text>
        <Text variant="detail" colour={colours.muted}>
          {when}
        </Text>
      </View>
      <DepartureTime state={state} inline={isStacked} />
    </View>
  );
}

const styles = StyleSheet.create({
  vehicle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colours.page,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: space.xs },
  words: { flex: 1, gap: space.xxs },
});
