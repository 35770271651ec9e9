import assert from 'node:assert/strict';
import { it } from 'node:test';
import { gtfsTables, STOPS } from '../../support/gtfs.js';
import { FRIDAY, imported } from './imported.js';

function startTown(t) {
  const tables = gtfsTables([
    { calls: 'A 10:00, B 10:04, C 10:08, D 10:12' },
    { calls: 'A 09:00, B 09:04, C 09:08, D 09:12' },
    { calls: 'B 07:00, C 07:04', days: '1111100' },
    { calls: 'D 11:00, C 11:04, B 11:08, A 11:12', days: '1111100' },
    { calls: 'X 09:00, Y 09:05', line: '9' },
  ]);
  for (const trip of tables.trips) delete trip.direction_id;
  return imported(t, { busTimetable: tables });
}

it('lists the routes nearby, with both directions although the feed gives none', async (t) => {
  const { get } = await startTown(t);
  const { body } = await get(`/routes?near=${STOPS.A.lat},${STOPS.A.lon}`);
  assert.deepEqual(body.routes, [
    {
      id: 'TEST-7',
      shortName: '7',
      longName: 'A Street – D Street',
      mode: 'bus',
      operatorName: 'TEST Travel',
      operatorCode: 'TEST',
      directions: [
        { id: 0, headsign: 'D Street' },
        { id: 1, headsign: 'A Street' },
      ],
      nearestStop: STOPS.A,
    },
  ]);
});

it("gives a day's trips in order, each of which opens", async (t) => {
  const { get } = await startTown(t);
  const { body } = await get(`/routes/TEST-7/schedule?date=${FRIDAY}`);
  const [outward, back] = body.directions;
  assert.deepEqual(
    outward.trips.map(
      ({ departureTime, originName, headsign }) =>
        `${departureTime} ${originName[0]}${headsign[0]}`,
    ),
    ['2027-01-15T07:00:00Z BC', '2027-01-15T09:00:00Z AD', '2027-01-15T10:00:00Z AD'],
  );
  assert.equal(back.stops.map((stop) => stop.name[0]).join(''), 'DCBA');
  const { trip } = (await get(`/trips/${back.trips[0].id}`)).body;
  assert.deepEqual([trip.directionId, trip.polyline], [1, back.polyline]);
});

it('still shows where a direction goes on a day when it has no trips', async (t) => {
  const { get } = await startTown(t);
  const [, back] = (await get('/routes/TEST-7/schedule?date=2027-01-17')).body.directions;
  assert.deepEqual([back.trips, back.stops.length], [[], 4]);
});

it("covers today and six more days by London's clock", async (t) => {
  const { get, setTime } = await startTown(t);
  setTime('2027-07-01T23:30:00Z');
  const statuses = await Promise.all(
    ['01', '02', '08', '09'].map((date) => get(`/routes/TEST-7/schedule?date=2027-07-${date}`)),
  );
  assert.deepEqual(
    statuses.map(({ status }) => status),
    [400, 200, 200, 400],
  );
  assert.equal((await get('/routes/TEST-7/schedule')).body.date, '2027-07-02');
});

it('names the cause of a refusal', async (t) => {
  const { get } = await startTown(t);
  for (const [path, status, message] of [
    ['/routes', 400, /^near:/],
    ['/routes?near=52.6', 400, /^near/],
    ['/routes?near=52.6,-1.1&radius=90000', 400, /^radius: must be a number from 1 to 5000/],
    ['/routes?near=48.85,2.35', 422, /Outside coverage area/],
    ['/routes/TEST-7/schedule?date=2027-02-30', 400, /^date: must be a date/],
    [
      '/routes/TEST-7/schedule?date=2027-01-22',
      400,
      /^date: must be from 2027-01-15 to 2027-01-21/,
    ],
    ['/routes/TEST-70/schedule', 404, /No such route/],
  ]) {
    const answer = await get(path);
    assert.equal(answer.status, status, path);
    assert.match(answer.body.error.message, message);
  }
});
