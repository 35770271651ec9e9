import { MODES } from '../../format/modes';
import { clockTime, MINUTE_MS, toMs } from '../../format/time';
import { plural, sentence } from '../../format/words';

const CLOSE_STOPS = 5;
const NOTICEABLY_LATE_MS = 2 * MINUTE_MS;

const plain = (text) => text && { text };
const warning = (text) => ({ text, tone: 'warning' });

function platformPart({ platform, platformChanged, mode }) {
  if (!platform) return undefined;
  const word = MODES[mode].platform;
  return platformChanged
    ? warning(`Now ${word.toLowerCase()} ${platform}`)
    : { text: `${word} ${platform}`, tone: 'strong' };
}

function signalPart({ note, departure }) {
  if (note === 'signal_lost') return warning('Running late, signal lost');
  if (note === 'no_signal') return warning(`No signal from this ${MODES[departure.mode].vehicle}`);
  return note === 'last_known' && warning('Last known time');
}

function latenessPart({ note, time, departure: { scheduledTime } }) {
  const isLate = note === 'delay_unknown' || time - toMs(scheduledTime) >= NOTICEABLY_LATE_MS;
  if (!isLate || !scheduledTime) return undefined;
  const timetabled = clockTime(scheduledTime);
  return { ...warning(`Was ${timetabled}`), spoken: `timetabled for ${timetabled}` };
}

function closenessPart({ status, departure: { stopsAway } }) {
  return (
    status === 'live' &&
    stopsAway > 0 &&
    stopsAway <= CLOSE_STOPS &&
    plain(`${plural(stopsAway, 'stop')} away`)
  );
}

function nextOfLinePart({ nextOfLine, routeShortName, mode }) {
  const what = mode === 'bus' ? routeShortName : MODES[mode].vehicle;
  return nextOfLine && { text: `Next ${what} at ${clockTime(nextOfLine)}`, tone: 'strong' };
}

// The parts of a row's one extra line, with what matters most to a rider first.
export function detailParts(state, stopMode) {
  const { departure } = state;
  const isReplacement = stopMode === 'rail' && departure.mode === 'bus';
  const parts =
    state.status === 'cancelled'
      ? [nextOfLinePart(departure), plain(departure.remark)]
      : [
          departure.mayNotStop && { text: 'May not stop here', tone: 'severe' },
          isReplacement && warning('Replacement bus'),
          platformPart(departure),
          plain(departure.direction),
          signalPart(state),
          latenessPart(state),
          plain(departure.remark) || (!departure.mayNotStop && closenessPart(state)),
        ];
  return parts.filter(Boolean);
}

// "Bus 12", but "Northern train".
function serviceName({ mode, routeShortName = '' }) {
  const { name, vehicle } = MODES[mode];
  return (vehicle === 'train' ? `${routeShortName} train` : `${name} ${routeShortName}`).trim();
}

// A cancellation comes first, so that nobody hears a time and stops listening.
export function departureSentence(state, stopMode) {
  const { departure, status, reading } = state;

  return sentence(
    status === 'cancelled' && 'Cancelled',
    `${serviceName(departure)} to ${departure.headsign}`,
    reading.spoken,
    status !== 'cancelled' && status,
    ...detailParts(state, stopMode).map((part) => part.spoken ?? part.text),
    departure.alertSeverity && 'has a service alert',
  );
}
