import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { dateToDay, dayToDate, parseInstant, toIso } from '../../../functions/src/time/london.js';
import { needsShared, readShared } from '../../support/shared.js';
import { startWorld } from '../../support/world.js';
import { createBruteForce } from './bruteForce.js';
import { plan } from './planning.js';

const PAIRS = 200;

const readTables = (zip) =>
  Object.fromEntries(
    Object.entries(unzipSync(zip, { filter: ({ name }) => name !== 'shapes.txt' })).map(
      ([name, bytes]) => [
        name.replace('.txt', ''),
        Papa.parse(strFromU8(bytes), { header: true, skipEmptyLines: true }).data,
      ],
    ),
  );

for (const [town, date] of Object.entries({ newport: '2023-06-13', chester: '2023-08-16' })) {
  test(
    `in ${town}, every leg can be ridden and no better journey is missed`,
    needsShared,
    async (t) => {
      const zip = await readShared(`data/bus/gtfs-${town}-${date}.zip`);
      const dates = [-2, -1, 0, 1].map((offset) => dayToDate(dateToDay(date) + offset));
      const world = await startWorld(t, {
        at: `${dates[1]}T04:30`,
        source: { busTimetable: () => zip },
      });
      await world.jobs.importTimetable();

      const network = await (await world.timetables.current()).network();
      const changeTime = (id) =>
        network.stops.mode[network.stopIndex(id)] === 'coach' ? 300 : 120;
      const bruteForce = createBruteForce(readTables(zip), dates, changeTime);

      const degrees = fc.integer({ min: -200, max: 200 }).map((steps) => steps / 1e5);
      const place = fc
        .tuple(fc.constantFrom(...bruteForce.stops.values()), degrees, degrees)
        .map(([{ lat, lon }, north, east]) => ({ lat: lat + north, lon: lon + east }));
      const pair = fc.record({
        from: place,
        to: place,
        minutes: fc.integer({ min: 300, max: 1439 }),
      });

      let answered = 0;
      for (const [index, { minutes, ...ends }] of fc
        .sample(fc.noBias(pair), { seed: 3, numRuns: PAIRS })
        .entries()) {
        const time = toIso(parseInstant(date) + minutes * 60);
        const request = { ...ends, [index % 3 === 0 ? 'arriveBy' : 'departAt']: time };
        const itineraries = await plan(world, request);
        assert.doesNotThrow(
          () => bruteForce.assertBest(request, itineraries),
          JSON.stringify(request),
        );
        if (itineraries.length > 0) answered++;
      }
      assert.ok(answered > PAIRS * 0.7, `only ${answered} pairs had a journey`);
    },
  );
}
