import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assert as holds, integer, property } from 'fast-check';
import { createFleet } from '../../../dev/sampleTown/buses/createFleet.js';
import { lines, patterns, ruler } from '../../../dev/sampleTown/buses/lines.js';
import { runsAround } from '../../../dev/sampleTown/buses/runs.js';
import { createSampleTown } from '../../../dev/sampleTown/createSampleTown.js';
import { busStops, stopsNamed } from '../../../dev/sampleTown/layout/busStops.js';
import { pairsOf } from '../../../dev/sampleTown/layout/lattice.js';
import { railStations } from '../../../dev/sampleTown/layout/railLines.js';
import { homeStop, riderPlaces } from '../../../dev/sampleTown/riderPlaces.js';
import { metresBetween } from '../../../functions/src/geo/distance.js';
import { DAY, parseInstant } from '../../../functions/src/time/london.js';
import { startWorld } from '../../support/world.js';

const [rider] = riderPlaces;
const FRIDAY = parseInstant('2027-03-12T00:00:00Z');
const anyMoment = integer({ min: FRIDAY, max: FRIDAY + 3 * DAY - 1 });
const SEEDED = { seed: 1, numRuns: 150 };

async function startTown(t, at) {
  const { source } = createSampleTown(parseInstant(at));
  const world = await startWorld(t, { at, source });
  await world.jobs.importTimetable();
  return world;
}

test('stops stand in pairs, beside the road that their lines take', () => {
  assert.ok(lines.length >= 8);
  for (const { name } of busStops) {
    const pair = stopsNamed(name);
    assert.equal(pair.length, 2, name);
    assert.ok(metresBetween(...pair) < 130, name);
  }
  for (const { shape, calls } of patterns) {
    for (const { stop, along } of calls) {
      assert.ok(ruler.distance(ruler.along(shape, along), [stop.lon, stop.lat]) < 20, stop.name);
    }
  }
});

test('a railway station lies about 5 km from the rider', () => {
  assert.ok(railStations.some((station) => Math.abs(metresBetween(rider, station) - 5000) < 300));
});

test('at any hour buses are out, each in one place and at a bus’s speed', () => {
  const fleet = createFleet();
  const check = (now) => {
    const reports = fleet.reports(now);
    assert.ok(reports.length >= 6);
    assert.equal(new Set(reports.map(({ run }) => run.vehicle)).size, reports.length);
    for (const later of fleet.reports(now + 15)) {
      const earlier = reports.find(({ run }) => run.key === later.run.key) ?? later;
      assert.ok(later.time <= now + 15);
      assert.ok(metresBetween(earlier, later) <= 10 * (later.time - earlier.time));
    }
  };
  holds(property(anyMoment, check), SEEDED);
});

test('the same moment always looks the same', () => {
  const positions = (now) => createSampleTown(FRIDAY).source.busSiri({ now });
  const first = positions(FRIDAY);
  for (let week = 1; week <= 3; week++) positions(FRIDAY + week * 7 * DAY);
  assert.equal(positions(FRIDAY), first);
});

test('most buses are punctual, but some run late, bunch or lose their signal', () => {
  const [pattern] = patterns;
  const seq = pattern.calls.findIndex(({ stop }) => stop === homeStop);
  const runs = runsAround(FRIDAY).filter(({ trip }) => trip.pattern === pattern);
  const arrivals = runs.map(({ calls }) => calls[seq].arrives);
  const late = runs.filter(
    (run, i) => arrivals[i] - run.originTime - pattern.calls[seq].offset > 180,
  );

  assert.ok(late.length > 0.05 * runs.length && late.length < 0.35 * runs.length);
  assert.ok(pairsOf(arrivals).some(([first, second]) => Math.abs(second - first) < 120));
  assert.ok(runs.some(({ silence }) => Number.isFinite(silence?.from)));
});

for (const at of ['2027-03-10T12:00:00Z', '2027-07-04T02:30:00Z']) {
  test(`at ${at} the real importer and jobs read every feed without complaint`, async (t) => {
    const { jobs, get, log } = await startTown(t, at);
    await jobs.importPlaces();
    await jobs.pollBuses();
    await jobs.pollAlerts();

    const { body: board } = await get(`/stops/${homeStop.id}/departures`);
    assert.equal(board.feed, 'ok');
    assert.equal(board.opposite.name, homeStop.name);
    assert.ok(board.departures.filter((row) => row.isRealtime).length >= 2);

    const { body } = await get(`/alerts?lat=${rider.lat}&lon=${rider.lon}&radius=5000`);
    const severities = new Set(body.alerts.map(({ severity }) => severity));
    assert.deepEqual([...severities].sort(), ['info', 'severe', 'warning']);

    for (const [query, kind] of [
      ['wendbury', 'town'],
      ['queensway', 'street'],
      ['WB11AA', 'postcode'],
    ]) {
      const { body: found } = await get(`/search?q=${query}`);
      assert.ok(
        found.results.some((result) => result.kind === kind),
        query,
      );
    }
    assert.deepEqual(
      log.entries.filter(({ level }) => level !== 'info'),
      [],
    );
  });
}

test('GTFS-RT and SIRI-VM tell of the same buses', async (t) => {
  async function liveTripsWithout(feed) {
    const { source, jobs, get } = await startTown(t, '2027-03-10T17:00:00Z');
    source[feed] = () => 503;
    await jobs.pollBuses();
    const { body } = await get(`/stops/${homeStop.id}/departures`);
    return body.departures
      .filter((row) => row.isRealtime)
      .map(({ tripId }) => tripId)
      .sort();
  }
  const fromSiri = await liveTripsWithout('busRealtime');
  assert.ok(fromSiri.length >= 3);
  assert.deepEqual(await liveTripsWithout('busSiri'), fromSiri);
});
