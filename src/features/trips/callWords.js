import { platformName } from '../../format/modes';
import { clockTime } from '../../format/time';
import { sentence } from '../../format/words';

export function callSentence({ trip, call, times, isMine, isNext, isCancelled }) {
  const { scheduled, expected, actual } = times;
  return sentence(
    isCancelled && 'Cancelled',
    call.name,
    platformName(trip.mode, call.platform) ?? call.indicator,
    isMine && 'your stop',
    isNext && 'next stop',
    actual ? `called at ${clockTime(actual)}` : call.passed && 'passed',
    expected && `expected ${clockTime(expected)}`,
    times.isDelayUnknown && 'delayed',
    scheduled && `scheduled ${clockTime(scheduled)}`,
  );
}
