import { MODES } from '../../format/modes';
import { clockTime } from '../../format/time';

// Why there is nothing left to wait for, or undefined while there is. `wasListed` says that the
// rider's stop was on an earlier answer, and `isUnknown` that the server has let go of the trip.
export function endingOf({ trip, call, wasListed, isUnknown }) {
  const vehicle = MODES[trip.mode].vehicle;
  const cancelled = (title, text) => ({ kind: 'cancelled', title, text: trip.remark ?? text });

  if (trip.state === 'cancelled') return cancelled('Cancelled', `This ${vehicle} is not running.`);
  if (call?.cancelled)
    return cancelled('Cancelled at your stop', `This ${vehicle} will not call at ${call.name}.`);
  if (trip.state === 'finished') {
    return {
      kind: 'finished',
      title: 'Journey finished',
      text: `This ${vehicle} has reached the end of its route.`,
    };
  }
  if (call?.passed) {
    const when = call.actualTime ? ` at ${clockTime(call.actualTime)}` : '';
    return {
      kind: 'passed',
      title: 'Passed your stop',
      text: `This ${vehicle} left ${call.name}${when}.`,
    };
  }
  if (isUnknown || (wasListed && !call)) {
    return {
      kind: 'lost',
      title: 'No longer tracked',
      text: `This ${vehicle} has ended or changed its journey.`,
    };
  }
  return undefined;
}
