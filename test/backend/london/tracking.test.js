import assert from 'node:assert/strict';
import { it } from 'node:test';
import polyline from '@mapbox/polyline';
import { metresBetween } from '../../../functions/src/geo/distance.js';
import { DLR, instant, lineStatus, predict, startLondon, trip, TUBE } from './network.js';

const kilometresOn = ({ vehicle }) => Math.round(metresBetween(TUBE.places.A, vehicle) / 100) / 10;
const expected = ({ trip: { stopTimes } }) =>
  stopTimes.map((stop) => (stop.passed ? 'passed' : stop.expectedTime?.slice(11, 16)));

async function follow(t, options) {
  const london = await startLondon(t, options);
  const row = await london.first();
  const at = (time) => {
    london.setTime(time);
    return london.open(row);
  };
  return { ...london, row, at };
}

it('a Tube train is followed by its predictions, with a marker that moves', async (t) => {
  const arrivals = [
    predict('201', 'B 10:01, C 10:03, D 10:06, E 10:08'),
    predict('202', 'B 10:09'),
  ];
  const { at, ask, row, first } = await follow(t, { arrivals });
  const journey = await at('10:00');
  assert.deepEqual(expected(journey), ['passed', '10:01', '10:03', '10:06', '10:08']);
  assert.deepEqual(
    [journey.trip.state, journey.vehicle.estimated, journey.vehicle.currentStopSeq],
    ['live', true, 1],
  );
  assert.deepEqual(
    [journey, await at('10:00:30'), await at('10:01:10')].map(kilometresOn),
    [0.4, 0.7, 1],
  );
  assert.equal((await ask(`/vehicles?tripId=${row.tripId}`)).vehicles[0].vehicleId, '201');
  assert.equal((await first('D')).tripId, row.tripId);
});

it('it stays the same train when it falls nearer to another timetabled trip', async (t) => {
  const trips = [trip('10:00'), trip('10:04')];
  const { at, tfl } = await follow(t, { trips, arrivals: predict('201', 'C 10:04') });
  tfl.arrivals = [predict('200', 'C 10:04'), predict('201', 'C 10:08')];
  assert.equal(expected(await at('10:01'))[2], '10:08');
});

it("a train that is held stays where TfL's words put it", async (t) => {
  const held = predict('201', 'D 10:09', {
    currentLocation: 'At Cherry and Crabs Cross Platform 1',
  });
  const london = await startLondon(t, { arrivals: held });
  assert.equal(kilometresOn(await london.open(await london.first('D'))), 2);
});

it('a train that turns short has no stops, and no line, beyond its destination', async (t) => {
  const { at } = await follow(t, { arrivals: predict('201', 'C 10:03, D 10:05', { to: 'D' }) });
  const { stopTimes, polyline: line } = (await at('10:00')).trip;
  assert.equal(stopTimes.at(-1).name, 'Dogwood');
  assert.equal(polyline.decode(line).at(-1)[1].toFixed(4), TUBE.places.D.lon.toFixed(4));
});

it('a train that is given a new destination is still followed', async (t) => {
  const { at, tfl } = await follow(t, { arrivals: predict('201', 'C 10:04, D 10:06, E 10:08') });
  tfl.arrivals = predict('201', 'C 10:04, D 10:06', { to: 'D' });
  const { state, headsign } = (await at('10:01')).trip;
  assert.deepEqual([state, headsign], ['live', 'Dogwood']);
});

it('a run ends at its terminus, and does not become the run back', async (t) => {
  const { at, tfl } = await follow(t, { arrivals: predict('201', 'C 10:01, D 10:03, E 10:05') });
  tfl.arrivals = predict('201', 'D 10:12, C 10:14', { to: 'A' });
  const journey = await at('10:07');
  assert.deepEqual([journey.trip.state, journey.vehicle], ['finished', undefined]);
});

it('old predictions lose their times, and after 5 minutes the marker', async (t) => {
  const { at, tfl } = await follow(t, { arrivals: predict('201', 'B 10:01, C 10:03, D 10:09') });
  tfl.arrivals = 503;
  const stale = await at('10:03');
  assert.deepEqual(
    [stale.trip.state, stale.feed, stale.vehicle.timestamp],
    ['signal_lost', 'failed', instant('10:00')],
  );
  assert.ok(stale.trip.stopTimes.every((stop) => !stop.expectedTime));
  assert.equal((await at('10:05:01')).vehicle, undefined);
});

for (const [on, vehicleId] of [
  [TUBE, '000'],
  [TUBE, '0'],
  [DLR, ''],
]) {
  for (const [kind, to] of [
    ['a timetabled', 'E'],
    ['an untimetabled', 'A'],
  ]) {
    it(`${kind} ${on.lineName} train "${vehicleId}" opens on any instance, with no position`, async (t) => {
      const { row, newInstance } = await follow(t, {
        on,
        arrivals: predict(vehicleId, 'C 10:03', { on, to }),
      });
      const { body } = await (await newInstance()).get(`/trips/${row.tripId}`);
      const here = body.trip.stopTimes.find((stop) => stop.stopId === row.stopId);
      assert.deepEqual(
        [body.trip.state, here.expectedTime, body.vehicle],
        ['live', instant('10:03'), undefined],
      );
      assert.equal(encodeURIComponent(row.tripId), row.tripId);
    });
  }
}

it('a train with no id keeps its trip id as its time slips', async (t) => {
  const westbound = (time) => predict('', `C ${time}`, { on: DLR, to: 'A' });
  const { row, tfl, first, setTime } = await follow(t, { on: DLR, arrivals: westbound('10:02') });
  tfl.arrivals = westbound('10:03');
  setTime('10:01');
  assert.equal((await first()).tripId, row.tripId);
});

it('a timetabled trip opens with the train that works it', async (t) => {
  const { row, open } = await follow(t, { arrivals: predict('201', 'B 10:01, C 10:03') });
  const journey = await open({ tripId: row.timetabledTripId });
  assert.deepEqual(expected(journey), ['passed', '10:01', '10:03', '10:05', '10:07']);
  assert.deepEqual(
    [journey.vehicle.vehicleId, journey.vehicle.tripId],
    ['201', row.timetabledTripId],
  );
});

it('a timetabled trip is cancelled where its line is suspended', async (t) => {
  const { at, tfl } = await follow(t);
  tfl.status = lineStatus(3, { stops: 'CDE' });
  const part = (await at('10:01')).trip;
  assert.deepEqual(
    part.stopTimes.map((stop) => Boolean(stop.cancelled)),
    [false, false, false, true, true],
  );
  tfl.status = lineStatus(2);
  assert.equal((await at('10:02')).trip.state, 'cancelled');
});

it("an id for another day's run, or for no run, is not found", async (t) => {
  const { row, get, tfl } = await follow(t, { arrivals: predict('201', 'C 10:03') });
  const ids = [
    row.tripId.replace('01-15', '01-14'),
    row.tripId.replace('~201', '~999'),
    'tfl~train',
  ];
  tfl.calls.length = 0;
  for (const id of ids) assert.equal((await get(`/trips/${id}`)).status, 404);
  assert.deepEqual(tfl.calls, []);
});

it('a marker comes with where it was 15 s before, so that it moves from the start', async (t) => {
  const { at } = await follow(t, { arrivals: predict('201', 'B 10:01, C 10:03') });
  const { vehicle: before } = await at('10:00:00');
  const { vehicle } = await at('10:00:15');
  assert.equal(vehicle.previous.along, before.along);
  assert.ok(vehicle.along > before.along);
});
