// A journey is `{ departAt, arriveAt, rides, links }`. A ride is `{ run, board, alight }`, the last
// two being positions in the run. A link is the walk or change before a ride, or after the last:
// `{ metres, seconds }`.
import { least } from 'd3-array';
import { metresBetween } from '../geo/distance.js';
import { PICKS_UP, SETS_DOWN } from '../timetable/callFlags.js';

/** The calls from position `from` up to `to` that allow `flag`. */
function callsOf(run, flag, from, to) {
  const times = flag === PICKS_UP ? run.departures : run.arrivals;
  const calls = [];
  for (let position = from; position < to; position++) {
    if (!(run.flags[position] & flag)) continue;
    calls.push({ position, stop: run.stops[position], time: times[position] });
  }
  return calls;
}

const boardings = ({ run, alight }) => callsOf(run, PICKS_UP, 0, alight);
const alightings = ({ run, board }) => callsOf(run, SETS_DOWN, board + 1, run.stops.length);

/** The link with one end that leaves most time to `spare`, and then has the shortest walk. */
function endLink(walks, calls, spareAt) {
  const links = calls.flatMap(({ stop, position, time }) => {
    const walk = walks.find((candidate) => candidate.stop === stop);
    return walk ? [{ ...walk, position, spare: spareAt(time) - walk.seconds }] : [];
  });
  const inTime = links.filter(({ spare }) => spare >= 0);
  return least(inTime, (a, b) => b.spare - a.spare || a.metres - b.metres);
}

/** The change between two rides with the shortest walk, and then most time to spare. */
function changeLink({ changes, placeOf }, before, after) {
  const onward = boardings(after);
  const onwardStops = new Set(after.run.stops);
  const links = [];
  for (const off of alightings(before)) {
    for (let change = changes.first[off.stop]; change < changes.first[off.stop + 1]; change++) {
      if (!onwardStops.has(changes.to[change])) continue;
      const seconds = changes.seconds[change];
      for (const on of onward) {
        const spare = on.time - off.time - seconds;
        if (on.stop !== changes.to[change] || spare < 0) continue;
        const metres = metresBetween(placeOf(off.stop), placeOf(on.stop));
        links.push({ metres, seconds, spare, alight: off.position, board: on.position });
      }
    }
  }
  return least(links, (a, b) => a.metres - b.metres || b.spare - a.spare);
}

/**
 * Joins rides into a journey, or gives null if they no longer connect. The search cares only for
 * time, so it may change by a long walk where both vehicles share a later stop: this chooses again.
 */
export function connect(graph, { origins, destinations, earliest, latest }, chosen) {
  const rides = chosen.map(({ run, board, alight }) => ({ run, board, alight }));
  const [first, last] = [rides[0], rides.at(-1)];

  const wayIn = endLink(origins, boardings(first), (time) => time - earliest);
  if (!wayIn) return null;
  first.board = wayIn.position;

  const changes = [];
  for (let next = 1; next < rides.length; next++) {
    const change = changeLink(graph, rides[next - 1], rides[next]);
    if (!change) return null;
    rides[next - 1].alight = change.alight;
    rides[next].board = change.board;
    changes.push(change);
  }

  const wayOut = endLink(destinations, alightings(last), (time) => latest - time);
  if (!wayOut) return null;
  last.alight = wayOut.position;

  return {
    departAt: first.run.departures[first.board] - wayIn.seconds,
    arriveAt: last.run.arrivals[last.alight] + wayOut.seconds,
    rides,
    links: [wayIn, ...changes, wayOut],
  };
}
