// What really happens to each timetabled trip. Every draw is seeded by the trip and its day, so
// the same moment always looks the same.
import { LRUCache } from 'lru-cache';
import seedrandom from 'seedrandom';
import { londonDay, serviceDayStart } from '../../../functions/src/time/london.js';
import { ruler } from './lines.js';
import { tripsOn } from './timetable.js';

const CHANCE = { cancelled: 0.015, neverReports: 0.02, losesSignal: 0.08, heldUp: 0.14 };
const WAIT_AT_FIRST_STOP = 5 * 60;
const WAIT_AT_LAST_STOP = 60;
const METRES_A_SECOND = 6.2;

function drive(calls, leaves, draw) {
  const pace = draw(0.96, 1.14);
  let time = leaves;
  return calls.map(({ along }, index) => {
    if (index === 0) return { along, arrives: leaves, leaves };
    const metres = along - calls[index - 1].along;
    const arrives = time + Math.round((metres / METRES_A_SECOND) * pace * draw(0.88, 1.12));
    time = arrives + Math.round(draw(4, 18));
    return { along, arrives, leaves: time };
  });
}

function runOf(trip, day, busFreeAt) {
  const key = `${trip.id}/${day}`;
  const random = seedrandom.alea(key);
  const draw = (least, most) => least + random() * (most - least);
  const originTime = serviceDayStart(day) + trip.start;
  // A bus held up for most of the gap between buses ends up bunched with the one behind.
  const delay = random() < CHANCE.heldUp ? draw(200, 560) : draw(0, 45);
  const leaves = Math.round(Math.max(originTime + delay, busFreeAt + 30));
  const calls = drive(trip.pattern.calls, leaves, draw);
  const lostAt = Math.round(draw(leaves, calls.at(-1).arrives));
  const silences = [
    random() < CHANCE.neverReports && { from: -Infinity, to: Infinity },
    random() < CHANCE.losesSignal && { from: lostAt, to: lostAt + draw(180, 420) },
  ];
  return {
    key,
    trip,
    originTime,
    // Other buses work each day, as the last night bus overlaps the first of the morning.
    vehicle: String(trip.duty + (day % 2) * 50),
    calls,
    signsOn: Math.max(originTime - WAIT_AT_FIRST_STOP, busFreeAt),
    signsOff: calls.at(-1).arrives + WAIT_AT_LAST_STOP,
    silence: silences.find(Boolean),
    cancelled: random() < CHANCE.cancelled,
  };
}

const runsByDay = new LRUCache({
  max: 4,
  memoMethod(day) {
    const freeAt = new Map();
    return tripsOn(day).map((trip) => {
      const run = runOf(trip, day, freeAt.get(trip.block) ?? 0);
      freeAt.set(trip.block, run.signsOff);
      return run;
    });
  },
});

/** Today's runs, and yesterday's, whose night buses may still be out. */
export const runsAround = (now) =>
  [londonDay(now) - 1, londonDay(now)].flatMap((day) => runsByDay.memo(day));

function metresDriven({ calls }, time) {
  const next = calls.findIndex(({ leaves }) => leaves > time);
  if (next <= 0 || time >= calls[next].arrives) return calls.at(next).along;
  const [from, to] = [calls[next - 1], calls[next]];
  return from.along + ((to.along - from.along) * (time - from.leaves)) / (to.arrives - from.leaves);
}

export function positionAt(run, time) {
  const { shape } = run.trip.pattern;
  const along = metresDriven(run, time);
  const [lon, lat] = ruler.along(shape, along);
  const bearing = ruler.bearing(ruler.along(shape, along - 5), ruler.along(shape, along + 5));
  return { lat, lon, bearing: Math.round(bearing + 360) % 360 };
}
