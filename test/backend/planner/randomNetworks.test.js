import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cross, min } from 'd3-array';
import * as fc from 'fast-check';
import { buildGraph } from '../../../functions/src/planner/graph.js';
import { createJourneySearch } from '../../../functions/src/planner/journeySearch.js';
import { BACKWARD, FORWARD } from '../../../functions/src/planner/raptor.js';
import { DAY, HOUR, londonDay, parseInstant, toIso } from '../../../functions/src/time/london.js';
import { gtfsTables, pointAt, zipTables } from '../../support/gtfs.js';
import { startWorld } from '../../support/world.js';
import { createBruteForce } from './bruteForce.js';
import { plan } from './planning.js';

// Trips run from 23:00 into the small hours, around the night that the clocks go forward.
const DATES = ['2027-03-25', '2027-03-26', '2027-03-27', '2027-03-28', '2027-03-29'];
const SATURDAY_NIGHT = parseInstant('2027-03-27T22:50');

// Six villages too far apart to walk between, each with two stops a short walk apart.
const STOPS = Object.fromEntries(
  Array.from({ length: 12 }, (_, index) => [
    index,
    {
      id: `2690000${index}`,
      name: `Stop ${index}`,
      ...pointAt(5 * (index % 6), index < 6 ? 0 : 0.1 * (index - 5) - 0.05),
    },
  ]),
);

const upTo = (max) => fc.noBias(fc.nat({ max }));
const some = (item, minLength, maxLength) => fc.array(item, { minLength, maxLength, size: 'max' });
const clockTime = (minutes) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

// Lines may loop and refuse passengers, and their trips wait at stops and overtake each other.
const lines = some(
  fc.record({
    way: some(fc.record({ hop: upTo(10), rule: upTo(9) }), 2, 5),
    trips: some(
      fc.record({
        start: upTo(180),
        pace: some(fc.record({ run: upTo(15), wait: fc.constantFrom(0, 0, 6) }), 5, 5),
        days: fc.constantFrom('1111111', '1111111', '0000010', '1111101'),
      }),
      2,
      7,
    ),
  }),
  5,
  10,
);

function tablesOf(network) {
  const departures = [];
  const trips = network.flatMap(({ way, trips: runs }, line) =>
    runs.map(({ start, pace, days }, number) => {
      // No two trips of a line start together, or the importer would take them for duplicates.
      let [stop, minutes] = [line, 23 * 60 + start - (start % 7) + number];
      const calls = way.map(({ hop, rule }, index) => {
        stop = (stop + hop + 1) % 12;
        const arrival = index === 0 ? minutes : minutes + pace[index].run;
        minutes = index === 0 ? arrival : arrival + pace[index].wait;
        departures.push(`${clockTime(minutes)}:00`);
        return `${stop} ${clockTime(arrival)} ${['no-pickup', 'no-setdown'][rule]}`;
      });
      return { line: `${line}`, days, calls: calls.join(', ') };
    }),
  );
  const tables = gtfsTables(trips, { stops: STOPS });
  tables.stop_times.forEach((row, index) => (row.departure_time = departures[index]));
  return tables;
}

const requests = some(fc.record({ from: upTo(11), hop: upTo(4), minutes: upTo(120) }), 6, 6);

/** Every journey between two times that no other beats, found by setting out at every minute. */
function unbeaten(bruteForce, ends, earliest, latest) {
  const found = [];
  let later = bruteForce.earliestArrivals(ends, latest + 60);
  for (let start = latest; start >= earliest; start -= 60) {
    const arrivals = bruteForce.earliestArrivals(ends, start);
    for (const [rides, arrival] of arrivals.entries()) {
      const isBest = arrival < later[rides] && arrival < arrivals[rides - 1];
      if (isBest && arrival <= latest) found.push([start, arrival, rides]);
    }
    later = arrivals;
  }
  return found;
}

test('on random networks the planner agrees with brute force, both ways in time', async (t) => {
  let withChanges = 0;

  async function check(network, asked) {
    const tables = tablesOf(network);
    const source = { busTimetable: () => zipTables(tables) };
    const world = await startWorld(t, { at: '2027-03-26T06:00', source });
    await world.jobs.importTimetable();
    const bruteForce = createBruteForce(tables, DATES);
    const timetable = await world.timetables.current();
    const graph = buildGraph(await timetable.network(), londonDay(world.clock.now()));
    const search = createJourneySearch(graph);

    for (const { from, hop, minutes } of asked) {
      const ends = { from: STOPS[from], to: STOPS[(from + hop + 1) % 6] };
      const earliest = SATURDAY_NIGHT + minutes * 60;
      const latest = earliest + 3 * HOUR;
      for (const when of [{ departAt: toIso(earliest) }, { arriveBy: toIso(latest) }]) {
        bruteForce.assertBest({ ...ends, ...when }, await plan(world, { ...ends, ...when }));
      }

      const expected = unbeaten(bruteForce, ends, earliest, latest);
      const walks = (place) => graph.walksFrom(place, 800).filter(({ metres }) => metres <= 800);
      for (const [direction, window] of cross([FORWARD, BACKWARD], [HOUR / 2, DAY])) {
        const found = search({
          origins: walks(ends.from),
          destinations: walks(ends.to),
          direction,
          earliest: earliest - graph.epoch,
          latest: latest - graph.epoch,
          window,
          liveRuns: new Map(),
        });
        const actual = [...found]
          .flat()
          .map(({ departAt, arriveAt, rides }) =>
            [graph.epoch + departAt, graph.epoch + arriveAt, rides.length].join(),
          );
        const cost = ([departAt, arriveAt]) => (direction === FORWARD ? arriveAt : -departAt);
        const inWindow = expected.filter((one) => cost(one) <= min(expected, cost) + window);
        assert.deepEqual([...new Set(actual)].sort(), inWindow.map(String).sort());
      }
      withChanges += expected.filter(([, , rides]) => rides > 1).length;
    }
  }

  await fc.assert(fc.asyncProperty(lines, requests, check), {
    seed: 7,
    numRuns: 40,
    endOnFailure: true,
  });
  assert.ok(withChanges > 100, `only ${withChanges} journeys had a change`);
});
