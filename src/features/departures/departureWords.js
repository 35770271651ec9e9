import { MODES } from '../../format/modes';
import { clockTime, isLate } from '../../format/time';
import { plural, sentence } from '../../format/words';

const CLOSE_STOPS = 5;

const extra = (text) => text && { text, isExtra: true };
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
  if (note === 'may_have_left') return warning('May have left');
  return note === 'last_known' && warning('Last known time');
}

// A train is known by its timetabled time, so its row gives that even when it is punctual.
function timetabledPart({ note, time, reading, departure: { scheduledTime, mode } }) {
  const isDelayed = note === 'delay_unknown' || isLate(time, scheduledTime);
  if (!scheduledTime || !(isDelayed || mode === 'rail')) return undefined;
  const timetabled = clockTime(scheduledTime);
  const spoken = `timetabled for ${timetabled}`;
  if (isDelayed) return { ...warning(`Was ${timetabled}`), spoken, isExtra: mode !== 'rail' };
  return reading.text !== timetabled && { text: timetabled, tone: 'strong', spoken };
}

function closenessPart({ status, departure: { stopsAway } }) {
  return (
    status === 'live' &&
    stopsAway > 0 &&
    stopsAway <= CLOSE_STOPS &&
    extra(`${plural(stopsAway, 'stop')} away`)
  );
}

function nextOfLinePart({ nextOfLine, routeShortName, mode }) {
  const what = mode === 'bus' ? routeShortName : MODES[mode].vehicle;
  return nextOfLine && { text: `Next ${what} at ${clockTime(nextOfLine)}`, tone: 'strong' };
}

// The words under a row's destination, with what matters most to a rider first.
// One that `isExtra` may be left out where there is no room.
export function detailParts(state, stopMode) {
  const { departure } = state;
  const isReplacement = stopMode === 'rail' && departure.mode === 'bus';
  const parts =
    state.status === 'cancelled'
      ? [nextOfLinePart(departure)]
      : [
          departure.mayNotStop && { text: 'May not stop here', tone: 'severe' },
          isReplacement && warning('Replacement bus'),
          timetabledPart(state),
          platformPart(departure),
          extra(departure.direction),
          signalPart(state),
          !departure.mayNotStop && closenessPart(state),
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
    departure.remark,
    departure.alertSeverity && 'has a service alert',
  );
}
