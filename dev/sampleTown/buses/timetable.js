import { HOUR } from '../../../functions/src/time/london.js';
import { lines, patterns } from './lines.js';

const FIRST_BUS = 5 * HOUR;
const NIGHT_BEGINS = 23 * HOUR;
const SHORTEST_LAYOVER = 6 * 60;

/** `days` begin on Monday, and `spacing` stretches the daytime gap between buses. */
export const services = [
  { id: 'weekday', days: [1, 1, 1, 1, 1, 0, 0], spacing: 1 },
  { id: 'saturday', days: [0, 0, 0, 0, 0, 1, 0], spacing: 1.2 },
  { id: 'sunday', days: [0, 0, 0, 0, 0, 0, 1], spacing: 1.5 },
];

function startTimes({ line, directionId }, service) {
  const stagger = ((lines.indexOf(line) * 7 + directionId * 4) % line.every) * 60;
  const lastBus = line.nightly ? FIRST_BUS + 24 * HOUR - 5 * 60 : NIGHT_BEGINS;
  const starts = [];
  for (let start = FIRST_BUS + stagger; start < lastBus;) {
    starts.push(start);
    start += 60 * (start < NIGHT_BEGINS ? Math.round(line.every * service.spacing) : line.nightly);
  }
  return starts;
}

/** Gives each trip the bus that is free at its first stop, or brings another into service. */
function withBlocks(lineTrips) {
  const buses = [];
  return lineTrips.map((trip) => {
    const { line, directionId, calls } = trip.pattern;
    const free = buses.findIndex((bus) => bus.facing === directionId && bus.freeAt <= trip.start);
    const index = free < 0 ? buses.length : free;
    buses[index] = {
      facing: 1 - directionId,
      freeAt: trip.start + calls.at(-1).offset + SHORTEST_LAYOVER,
    };
    const duty = (lines.indexOf(line) + 1) * 100 + index + 1;
    return { ...trip, duty, block: `${trip.service.id}-${duty}` };
  });
}

function tripsOf(line, service) {
  const bothWays = patterns
    .filter((pattern) => pattern.line === line)
    .flatMap((pattern) =>
      startTimes(pattern, service).map((start) => ({
        id: `VJ${pattern.id}-${service.id}-${start / 60}`,
        pattern,
        service,
        start,
      })),
    );
  return withBlocks(bothWays.sort((a, b) => a.start - b.start));
}

/** A trip's `start` is in seconds of its service day, and passes midnight for night buses. */
export const trips = services.flatMap((service) => lines.flatMap((line) => tripsOf(line, service)));

export function tripsOn(day) {
  // Day 0 was a Thursday.
  const weekday = (day + 3) % 7;
  return trips.filter(({ service }) => service.days[weekday]);
}
