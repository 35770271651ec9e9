import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { needsShared, readShared } from '../../support/shared.js';
import { naptanRows, playRecording } from '../rail/recorded.js';

/** Plays one real answer with no timetable, and opens every row of a stop's board. */
async function realBoard(t, name, at, stopId, prefixes = ['9400ZZ']) {
  const ask = await playRecording(t, at, {
    'naptan.csv': naptanRows(...prefixes),
    [`tfl-arrivals/sample/${at.replace(/[-:]/g, '')}.json`]: readShared(`data/london/${name}.json`),
  });
  const { departures, feed } = await ask(`/stops/${stopId}/departures`);
  const journeys = await Promise.all(departures.map(({ tripId }) => ask(`/trips/${tripId}`)));
  assert.ok(departures.every((row) => row.isRealtime));
  assert.equal(new Set(departures.map((row) => row.tripId)).size, departures.length);
  return { departures, feed, journeys };
}

const headsigns = (departures) => departures.map((row) => row.headsign);

describe("TfL's real answers", needsShared, () => {
  it('Oxford Circus: 15 trains, one id on two lines and one with no destination', async (t) => {
    const { departures } = await realBoard(
      t,
      'arrivals-tube-oxford-circus',
      '2026-04-22T11:19:20Z',
      '940GZZLUOXC',
    );
    const [{ routeShortName, headsign, direction, platform }] = departures;
    assert.deepEqual(
      [routeShortName, headsign, direction, platform],
      ['Bakerloo', 'Elephant & Castle', 'Southbound', '3'],
    );
    assert.deepEqual([departures.length, departures.at(-1).headsign], [15, 'Check Front of Train']);
  });

  it('Stratford: 36 arrivals that end there are no departures', async (t) => {
    const { departures, feed } = await realBoard(
      t,
      'arrivals-tube-terminus',
      '2025-07-27T16:23:00Z',
      '940GZZLUSTD',
    );
    assert.deepEqual([departures, feed], [[], 'ok']);
  });

  it('the Victoria line: every train due at Green Park can be followed', async (t) => {
    const { journeys } = await realBoard(
      t,
      'arrivals-victoria-line',
      '2024-07-15T15:39:40Z',
      '940GZZLUGPK',
    );
    assert.ok(journeys.length === 20 && journeys.every(({ vehicle }) => vehicle.estimated));
    const { trip, vehicle } = journeys.find((journey) => journey.vehicle.vehicleId === '270');
    const [behind, ahead] = trip.stopTimes;
    assert.deepEqual(
      [behind.name, ahead.name, trip.stopTimes.length],
      ['Seven Sisters', 'Finsbury Park', 13],
    );
    assert.ok(vehicle.lat < behind.lat && vehicle.lat > ahead.lat);
  });

  it('Bank: of five DLR trains with no id, three leave, and none has a position', async (t) => {
    const { departures, journeys } = await realBoard(
      t,
      'arrivals-dlr-bank',
      '2026-11-27T08:49:50Z',
      '940GZZDLBNK',
    );
    assert.deepEqual(headsigns(departures), ['Lewisham', 'Woolwich Arsenal', 'Lewisham']);
    assert.ok(journeys.every(({ vehicle }) => !vehicle));
  });

  it('Highbury, with no Darwin key: through Overground trains but not terminating ones', async (t) => {
    const { departures } = await realBoard(
      t,
      'arrivals-overground-highbury',
      '2026-11-27T09:20:10Z',
      '910GHGHI',
      ['9100'],
    );
    assert.deepEqual(
      [departures.length, [...new Set(departures.map((row) => row.routeShortName))]],
      [20, ['Mildmay']],
    );
    assert.deepEqual(
      new Set(departures.map((row) => row.platform)),
      new Set(['7', '8', undefined]),
    );
  });

  it('Abbey Wood, with no Darwin key: 19 departures with their scheduled times', async (t) => {
    const { departures } = await realBoard(
      t,
      'departures-elizabeth-abbey-wood',
      '2026-11-17T14:59:40Z',
      '910GABWDXR',
      ['9100'],
    );
    assert.equal(departures.filter((row) => row.scheduledTime).length, 19);
  });

  it('a bus stop: four buses on three routes, and no platform called "null"', async (t) => {
    const { departures } = await realBoard(
      t,
      'arrivals-bus-stop',
      '2025-09-24T20:03:30Z',
      '490004222E',
      ['490004222'],
    );
    assert.deepEqual(
      departures.map((row) => row.routeShortName),
      ['241', '129', '129', '330'],
    );
    assert.deepEqual(
      [departures[0].headsign, departures[0].platform],
      ['Hackney Wick, Here East', undefined],
    );
  });

  it('one bus: its next stops, in order', async (t) => {
    const { journeys } = await realBoard(
      t,
      'vehicle-arrivals-bus',
      '2021-03-17T18:40:10Z',
      '490010552N',
      ['4900'],
    );
    const expected = journeys[0].trip.stopTimes.map((stop) => stop.expectedTime);
    assert.deepEqual([expected.length, expected], [12, expected.toSorted()]);
  });

  it('an error is an object, and a failure', async (t) => {
    const { feed } = await realBoard(t, 'error-404', '2026-08-31T12:00:00Z', '490004222E', [
      '490004222',
    ]);
    assert.equal(feed, 'failed');
  });
});
