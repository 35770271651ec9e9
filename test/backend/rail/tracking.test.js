import assert from 'node:assert/strict';
import { it } from 'node:test';
import { metresBetween } from '../../../functions/src/geo/distance.js';
import {
  CANCELLED,
  details,
  FLOOD,
  hhmm,
  point,
  row,
  startRailway,
  STATIONS,
  TEN_O_CLOCK,
} from './railway.js';

const FOUR_LATE = {
  A: { atd: '10:04' },
  B: { eta: '10:14', etd: '10:14' },
  C: { eta: '10:23', etd: '10:23' },
};

/** Opens the ten o'clock from Birch's board. */
async function follow(t, changes, { fields, ...options } = {}) {
  const railway = await startRailway(t, {
    rows: [row(TEN_O_CLOCK)],
    details: changes && details(TEN_O_CLOCK, changes, fields),
    ...options,
  });
  const train = await railway.first();
  const at = (time) => {
    railway.setTime(time);
    return railway.open(train);
  };
  return { ...railway, train, at };
}

const kilometresOn = ({ vehicle }) => Math.round(metresBetween(STATIONS.A, vehicle) / 1000);

it('calling points have actual times behind the train and expected ones ahead', async (t) => {
  const { trip, feed } = await (await follow(t, FOUR_LATE)).at('10:06');
  assert.deepEqual([trip.state, feed], ['live', 'ok']);
  assert.deepEqual(
    trip.stopTimes
      .slice(0, 3)
      .map((stop) => [stop.passed, hhmm(stop.actualTime), hhmm(stop.expectedTime)]),
    [
      [true, '10:04', undefined],
      [undefined, undefined, '10:14'],
      [undefined, undefined, '10:23'],
    ],
  );
});

it('the marker is estimated, moves between calls, and waits at the next for a report', async (t) => {
  const { at, ask, train } = await follow(t, FOUR_LATE);
  const places = [await at('10:06'), await at('10:09'), await at('10:13'), await at('10:18')];
  assert.deepEqual(places.map(kilometresOn), [2, 5, 9, 10]);
  const { vehicles } = await ask(`/vehicles?tripId=${train.tripId}`);
  assert.deepEqual(
    vehicles.map((one) => [one.estimated, one.bearing, one.currentStopSeq, one.tripId]),
    [[true, 90, 1, train.tripId]],
  );
});

it('a train at a platform stands there, and has not passed it', async (t) => {
  const journey = await (
    await follow(t, { ...FOUR_LATE, B: { ata: '10:12', etd: '10:16' } })
  ).at('10:13');
  const birch = journey.trip.stopTimes[1];
  assert.deepEqual(
    [kilometresOn(journey), birch.passed, hhmm(birch.expectedTime)],
    [10, undefined, '10:16'],
  );
});

it('a point passed without a report is behind the train, with no actual time', async (t) => {
  const changes = { A: { atd: '10:00' }, B: { departureType: 'NoLog', etd: undefined } };
  const journey = await (await follow(t, changes)).at('10:15');
  const birch = journey.trip.stopTimes[1];
  assert.deepEqual([birch.passed, birch.actualTime, kilometresOn(journey)], [true, undefined, 15]);
});

it('a train that has not started has no marker, even when it should have', async (t) => {
  const { trip, vehicle } = await (await follow(t, { A: { etd: '10:12' } })).at('10:06');
  assert.deepEqual([vehicle, trip.stopTimes.some((stop) => stop.passed)], [undefined, false]);
});

it('a train with an unknown delay stays where it last reported, with no times ahead', async (t) => {
  const unknown = { arrivalType: 'Delayed', departureType: 'Delayed' };
  const journey = await (await follow(t, { A: { atd: '10:00' }, B: unknown })).at('10:09');
  assert.deepEqual([kilometresOn(journey), journey.trip.stopTimes[1].expectedTime], [0, undefined]);
});

it('a train that has arrived is finished, and has no marker', async (t) => {
  const { trip, vehicle } = await (await follow(t, { E: { ata: '10:41' } })).at('10:42');
  assert.deepEqual(
    [trip.state, vehicle, hhmm(trip.stopTimes[4].actualTime)],
    ['finished', undefined, '10:41'],
  );
  assert.ok(trip.stopTimes.every((stop) => stop.passed));
});

it('a cancelled train says why, and has no marker', async (t) => {
  const changes = Object.fromEntries([...'ABCDE'].map((letter) => [letter, CANCELLED]));
  const { trip, vehicle } = await (
    await follow(t, changes, { fields: { cancelReason: FLOOD } })
  ).at('10:06');
  assert.deepEqual(
    [trip.state, trip.remark, vehicle],
    ['cancelled', 'Cancelled because of flooding', undefined],
  );
});

it('a train cut short has its later calls cancelled, without their leftover forecasts', async (t) => {
  const changes = { ...FOUR_LATE, D: { isCancelled: true }, E: { isCancelled: true } };
  const { trip } = await (await follow(t, changes)).at('10:06');
  assert.deepEqual(
    [trip.state, trip.headsign, trip.remark],
    ['live', 'Cedar', 'Ends at Cedar, not Elm'],
  );
  assert.deepEqual(
    trip.stopTimes.slice(3).map((stop) => [stop.cancelled, stop.expectedTime]),
    [
      [true, undefined],
      [true, undefined],
    ],
  );
});

it('a junction is no calling point, and a station now run through is cancelled', async (t) => {
  const service = details(TEN_O_CLOCK, { ...FOUR_LATE, D: { isPass: true } });
  service.locations.splice(1, 0, {
    locationName: 'Alder Junction',
    ...point({ std: '10:02', isPass: true }),
  });
  const { trip } = await (await follow(t, undefined, { details: service })).at('10:06');
  assert.deepEqual(
    trip.stopTimes.map((stop) => Boolean(stop.cancelled)),
    [false, false, false, true, false],
  );
});

it('a hidden platform and a suppressed call stay out of the trip', async (t) => {
  const changes = { C: { platformIsHidden: true }, D: { serviceIsSupressed: true } };
  const { trip } = await (await follow(t, changes)).at('10:06');
  assert.deepEqual(
    trip.stopTimes.map((stop) => [stop.name, stop.platform]),
    [
      ['Alder', '1'],
      ['Birch', '1'],
      ['Cedar', undefined],
      ['Elm', '1'],
    ],
  );
});

it('a station that hides all its platforms does so in the trip too', async (t) => {
  const board = { trainServices: [row(TEN_O_CLOCK)], platformsAreHidden: true };
  const { trip } = await (await follow(t, FOUR_LATE, { board })).at('10:06');
  assert.deepEqual(
    trip.stopTimes.map((stop) => stop.platform),
    ['1', undefined, '1', '1', '1'],
  );
});

it('a stale report stops the marker and drops the forecasts, then hides the marker', async (t) => {
  const { at, darwin } = await follow(t, FOUR_LATE);
  await at('10:06');
  Object.assign(darwin, { board: 503, details: 503 });
  const stale = await at('10:10');
  assert.deepEqual(
    [stale.trip.state, stale.feed, kilometresOn(stale), hhmm(stale.vehicle.timestamp)],
    ['signal_lost', 'failed', 4, '10:06'],
  );
  assert.ok(stale.trip.stopTimes.every((stop) => !stop.expectedTime));
  assert.equal((await at('10:11:01')).vehicle, undefined);
});

for (const [name, options] of [
  ['has no key', { without: ['railServices'] }],
  ['fails', { details: 500 }],
]) {
  it(`a board's details stand in when the service details feed ${name}`, async (t) => {
    const rows = [row(TEN_O_CLOCK, { etd: '10:14', later: FOUR_LATE })];
    const journey = await (await follow(t, undefined, { rows, ...options })).at('10:09');
    assert.deepEqual(
      [journey.trip.state, hhmm(journey.trip.stopTimes[2].expectedTime), kilometresOn(journey)],
      ['live', '10:23', 5],
    );
  });
}

it("a train whose RID is not of the usual form is found through its station's board", async (t) => {
  const fields = { rid: '999' };
  const { at } = await follow(t, FOUR_LATE, { fields, rows: [row(TEN_O_CLOCK, fields)] });
  assert.equal(hhmm((await at('10:06')).trip.stopTimes[0].actualTime), '10:04');
});

it("another train's details are not laid over this one", async (t) => {
  const { at } = await follow(t, FOUR_LATE, { fields: { uid: 'Z99999' }, board: {} });
  const { trip, feed } = await at('10:06');
  assert.deepEqual([trip.state, feed], ['scheduled', 'ok']);
});

it('Darwin is not asked about a train on another day, nor about an id that is no trip', async (t) => {
  const { at, darwin, get } = await follow(t, FOUR_LATE);
  darwin.calls.length = 0;
  assert.equal((await at('2027-07-03T10:06')).trip.state, 'scheduled');
  for (const id of ['nr~1~rail~910GNOWHERE~1814605560', 'nr~1~rail~910GBIRCH~1000000000', 'nr~']) {
    assert.equal((await get(`/trips/${id}`)).status, 404);
  }
  assert.deepEqual(darwin.calls, []);
});
