import { groups } from 'd3-array';
import { asScheduled, SCHEDULED_GRACE_SECONDS } from '../../boards/scheduled.js';

/** A through portion of a train that divides or joins runs under two UIDs in turn. */
export const uidsOf = ({ uid }) => uid?.split('_') ?? [];

const goesBeyond = (portion, other) =>
  portion.destinationId !== other.destinationId &&
  portion.onward.some(({ id }) => id === other.destinationId);

function joinPortions(portions) {
  const [main, ...others] = portions
    .filter((portion) => !portions.some((other) => goesBeyond(other, portion)))
    .sort((a, b) => uidsOf(a).length - uidsOf(b).length);
  if (!main) return portions[0];
  for (const { headsign, onward } of others) {
    if (!main.headsign.includes(headsign)) main.headsign += ` & ${headsign}`;
    main.onward = [...main.onward, ...onward];
  }
  main.uids = portions.flatMap(uidsOf);
  // The planner may ride any of them, and takes its news from this one row.
  main.portions = portions.map(({ tripId, seq }) => ({ tripId, seq }));
  return main;
}

function intoTrains(simultaneous) {
  const trains = [];
  for (const call of simultaneous) {
    const isSameTrain = (other) => other.uids.some((uid) => call.uids.includes(uid));
    const portions = trains.find((train) => train.some(isSameTrain));
    if (portions) portions.push(call);
    else trains.push([call]);
  }
  return trains.map((portions) => (portions.length > 1 ? joinPortions(portions) : portions[0]));
}

/**
 * A station's timetabled calls, one for each train however many portions it has, with its `uids`
 * and the `onward` stops of them all.
 */
export async function timetabledTrains(timetable, stopId, from, to) {
  const calls = await timetable.callsAt(stopId, from, to);
  for (const call of calls) {
    call.uids = uidsOf(call);
    call.onward = await timetable.onwardStops(call);
  }
  return groups(calls, (call) => call.scheduledTime).flatMap(([, same]) => intoTrains(same));
}

/** A station's Scheduled rows, from `lookBack` seconds ago. */
export async function scheduledTrains(request, lookBack = SCHEDULED_GRACE_SECONDS) {
  const { timetable, stop, now, until } = request;
  return (await timetabledTrains(timetable, stop.id, now - lookBack, until)).map(asScheduled);
}
