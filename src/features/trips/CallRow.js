import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ModeIcon } from '../../components';
import { colours, radius } from '../../config/theme';
import { lineColours, lineOf } from '../../format/lineColours';
import { platformName } from '../../format/modes';
import { dotted } from '../../format/words';
import { CallTimes } from './CallTimes';
import { callSentence } from './callWords';
import { LineStopRow } from './LineStopRow';
import { callsAhead, timesOf } from './tripProgress';

function VehicleDot({ line }) {
  const { fill, text } = lineColours(line);
  return (
    <View style={[styles.vehicle, { backgroundColor: fill }]}>
      <ModeIcon mode={line.mode} size={14} colour={text} />
    </View>
  );
}

export const CallRow = memo(function CallRow({
  trip,
  call,
  timing,
  hasExpected,
  isMine,
  onLayout,
}) {
  const navigation = useNavigation();
  const index = trip.stopTimes.indexOf(call);
  const before = trip.stopTimes[index - 1];
  const isCancelled = call.cancelled || trip.state === 'cancelled';
  const isNext = timing === 'live' && call === callsAhead(trip)[0];
  const times = timesOf(call, timing);
  const runFrom = (from) => (from.passed || trip.state === 'cancelled' ? 'faded' : 'solid');

  return (
    <LineStopRow
      testID="trip-stop"
      name={call.name}
      detail={dotted(
        isMine && 'Your stop',
        isNext && !isMine && 'Next stop',
        platformName(trip.mode, call.platform) ?? (isMine && call.indicator),
      )}
      label={callSentence({ trip, call, times, isMine, isNext, isCancelled })}
      colour={lineColours(lineOf(trip)).fill}
      above={before && runFrom(before)}
      below={index < trip.stopTimes.length - 1 && runFrom(call)}
      marker={isNext ? <VehicleDot line={lineOf(trip)} /> : undefined}
      isMine={isMine}
      isDim={call.passed || isCancelled}
      isStruck={isCancelled}
      onPress={() => navigation.push('StopBoard', { stopId: call.stopId })}
      onLayout={onLayout}
    >
      <CallTimes
        times={times}
        isLive={timing === 'live'}
        isCancelled={isCancelled}
        hasExpected={hasExpected}
      />
    </LineStopRow>
  );
});

const styles = StyleSheet.create({
  vehicle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.surface,
  },
});
