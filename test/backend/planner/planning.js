import assert from 'node:assert/strict';
import { gtfsZip, STOPS } from '../../support/gtfs.js';
import { startWorld } from '../../support/world.js';
import { hhmm } from '../rail/railway.js';

export async function plan(world, body) {
  const answer = await world.post('/plan', body);
  assert.equal(answer.status, 200, JSON.stringify([body, answer.body, world.log.entries.at(-1)]));
  assert.deepEqual(
    world.log.entries.filter(({ message }) => message.startsWith('A plan')),
    [],
  );
  return answer.body.itineraries;
}

/** An itinerary as "walk, 7 A 09:00 C 09:10", naming each stop by its first letter. */
export const outline = ({ legs }) =>
  legs
    .map((leg) =>
      leg.mode === 'walk'
        ? 'walk'
        : `${leg.routeShortName} ${leg.fromName[0]} ${hhmm(leg.startTime)} ${leg.toName[0]} ${hhmm(leg.endTime)}`,
    )
    .join(', ');

/** Adds `plan` and `outlines` to a world. An end is a place, or the letter of one of `stops`. */
export function withPlanning(world, stops) {
  const end = (given) => stops[given] ?? given;
  const between = (from, to, when) => plan(world, { from: end(from), to: end(to), ...when });
  return {
    ...world,
    plan: between,
    outlines: async (...ask) => (await between(...ask)).map(outline),
  };
}

/** A backend that has imported these trips, by default on a Wednesday morning in summer. */
export async function startPlanner(t, trips, { at = '2027-06-09T08:50', stops = STOPS } = {}) {
  const source = { busTimetable: () => gtfsZip(trips, { stops }) };
  const world = await startWorld(t, { at, source });
  await world.jobs.importTimetable();
  return withPlanning(world, stops);
}
