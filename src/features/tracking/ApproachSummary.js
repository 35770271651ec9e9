import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { colours, space } from '../../config/theme';
import { platformName } from '../../format/modes';
import { formatDuration, NOTICEABLE_MINUTES } from '../../format/time';
import { dotted } from '../../format/words';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Countdown, StatusMark } from '../departures/DepartureTime';
import { callsAhead } from '../trips/tripProgress';
import { approachOf } from './approach';

function punctualityOf({ minutesLate }) {
  if (Math.abs(minutesLate) < NOTICEABLE_MINUTES) return undefined;
  return `${formatDuration(Math.abs(minutesLate))} ${minutesLate > 0 ? 'late' : 'early'}`;
}

// Without a stop of the rider's own, as from a link, it describes the next one.
export function ApproachSummary({ tracking }) {
  const isStacked = useHasLargeText();
  const { trip, timing, call: myCall } = tracking;
  const call = myCall ?? callsAhead(trip)[0];
  if (!call) return null;
  const { time, times, whereabouts } = approachOf({ ...tracking, call });
  const punctuality = punctualityOf(times);

  return (
    <View accessible testID="approach" style={[styles.summary, isStacked && styles.stacked]}>
      {time && (
        <View style={!isStacked && styles.time}>
          <Countdown state={time} size="large" />
          {timing === 'held' ? (
            <Text variant="caption" colour={colours.muted}>
              Last known
            </Text>
          ) : (
            <StatusMark status={time.status} />
          )}
        </View>
      )}
      <View style={!isStacked && styles.words}>
        <Text variant="title">{myCall || timing !== 'live' ? whereabouts : 'Next stop'}</Text>
        <Text colour={colours.muted}>
          {dotted(call.name, platformName(trip.mode, call.platform) ?? call.indicator)}
        </Text>
        {punctuality && (
          <Text variant="detail" weight="medium" colour={colours.warning}>
            {punctuality}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.sm },
  time: {
    minWidth: 92,
    paddingRight: space.lg,
    borderRightWidth: 1,
    borderRightColor: colours.border,
  },
  words: { flex: 1, gap: 1 },
});
