import { MODES } from '../../format/modes';
import { clockTime } from '../../format/time';
import { sentence } from '../../format/words';

export function platformOf(trip, call) {
  return call.platform ? `${MODES[trip.mode].platform} ${call.platform}` : undefined;
}

export function callSentence({ trip, call, times, isMine, isNext, isCancelled }) {
  const { scheduled, expected, actual } = times;
  return sentence(
    isCancelled && 'Cancelled',
    call.name,
    platformOf(trip, call) ?? call.indicator,
    isMine && 'your stop',
    isNext && 'next stop',
    actual ? `called at ${clockTime(actual)}` : call.passed && 'passed',
    expected && `expected ${clockTime(expected)}`,
    times.isDelayUnknown && 'delayed',
    scheduled && `scheduled ${clockTime(scheduled)}`,
  );
}
