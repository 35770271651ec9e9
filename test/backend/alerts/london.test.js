import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gtfsZip, STOPS } from '../../support/gtfs.js';
import { at, startAlertWorld, titlesOf } from './support.js';

const ID = {
  A: '940GZZLUAAA',
  B: '940GZZLUBBB',
  C: '940GZZLUCCC',
  D: '490000001D',
  E: '490000002E',
  X: STOPS.X.id,
  Y: STOPS.Y.id,
};
const stops = Object.fromEntries(
  Object.entries(ID).map(([letter, id]) => [
    letter,
    { ...STOPS[letter], id: id.replace(/^940G(.*)/, '9400$11') },
  ]),
);
const TRIPS = [
  { line: 'Hammersmith and City', type: 1, calls: 'A 09:00, B 09:02, C 09:04' },
  { line: 'Circle', type: 1, calls: 'B 09:05, C 09:07' },
  { line: '11', calls: 'D 09:00, E 09:04' },
  { line: '11', operator: 'RURAL', calls: 'X 09:00, Y 09:04' },
];

const status = (statusSeverity, reason, { from = at('07:00'), affected = '' } = {}) => ({
  statusSeverity,
  statusSeverityDescription: { 3: 'Part Suspended', 6: 'Severe Delays', 9: 'Minor Delays' }[
    statusSeverity
  ],
  reason,
  validityPeriods: [{ fromDate: from, toDate: at('01:00', 12), isNow: false }],
  disruption: {
    category: 'RealTime',
    affectedStops: [...affected].map((letter) => ({ naptanId: ID[letter] })),
  },
});
const tubeLine = (...lineStatuses) => ({
  id: 'hammersmith-city',
  name: 'Hammersmith & City',
  modeName: 'tube',
  lineStatuses,
});
const notice = (letter, type, description) => ({
  atcoCode: ID[letter],
  commonName: STOPS[letter].name,
  mode: 'bus',
  fromDate: at('07:00'),
  toDate: at('17:00'),
  type,
  description,
});

async function startLondon(t) {
  const tfl = { lines: [tubeLine(status(10))], notices: [] };
  const world = await startAlertWorld(t, [], {
    source: {
      busTimetable: () => gtfsZip(TRIPS, { stops }),
      tflStatus: () => tfl.lines,
      tflStopDisruptions: () => tfl.notices,
    },
  });
  function update(changes, time) {
    Object.assign(tfl, changes);
    return world.poll(time);
  }
  return {
    ...world,
    update,
    reached: () => world.stopsWithAlerts('ABCDEXY', (letter) => ID[letter]),
  };
}

test('a status reaches the stations that it lists, else its whole line, and marks that line', async (t) => {
  const world = await startLondon(t);
  assert.equal(await world.reached(), '');
  await world.update({ lines: [tubeLine(status(9, 'Faulty train.', { affected: 'AB' }))] });
  assert.equal(await world.reached(), 'AB');
  await world.update({ lines: [tubeLine(status(6, 'Strike.'), status(3, 'Strike.'))] });
  assert.equal(await world.reached(), 'ABC');
  const board = await world.board(ID.B);
  assert.deepEqual(titlesOf(board), ['Hammersmith & City line: part suspended']);
  assert.deepEqual(
    board.departures.map((row) => row.alertSeverity),
    ['severe', undefined],
  );
  await world.update({ lines: [tubeLine(status(20, 'Closed overnight.'))] });
  assert.equal(await world.reached(), '');
});

test("a London bus's notice does not reach another town's bus of that number", async (t) => {
  const world = await startLondon(t);
  await world.update({
    lines: [{ id: '11', name: '11', modeName: 'bus', lineStatuses: [status(0, 'Diverted.')] }],
  });
  assert.equal(await world.reached(), 'DE');
});

test('one spell of trouble keeps its id, and is pushed again only as it gets worse', async (t) => {
  const world = await startLondon(t);
  await world.subscribe('phone', [ID.A]);
  const idAfter = async (time, ...statuses) => {
    await world.update(
      {
        lines: [tubeLine(...statuses.map(([code, why]) => status(code, why, { from: at(time) })))],
      },
      at(time),
    );
    return (await world.alertsAt(ID.A)).alerts[0]?.id;
  };
  const id = await idAfter('08:05', [9, 'Faulty train.']);
  assert.equal(await idAfter('08:10', [9, 'An earlier faulty train.']), id);
  assert.equal(await idAfter('08:15', [10]), undefined);
  assert.equal(await idAfter('08:20', [9, 'Late running.']), id);
  assert.equal(world.pushes.length, 1);
  assert.equal(await idAfter('08:25', [6, 'Very late running.']), id);
  assert.equal(world.pushes.length, 2);

  await idAfter('09:00', [10]);
  assert.notEqual(await idAfter('17:00', [9, 'Faulty train.']), id);
  assert.equal(world.pushes.length, 3);
});

test("closed stops say so, a diversion's are one alert, and a lift marks no train", async (t) => {
  const world = await startLondon(t);
  const closed = 'Bus Stop Closed\\n   Please use the\\n next stop';
  await world.update({
    notices: [
      notice('D', 'Closure', closed),
      notice('E', 'Closure', closed),
      notice('B', 'Information', 'No lift.'),
    ],
  });
  const { alerts, departures } = await world.board(ID.D);
  assert.deepEqual(
    alerts.map(({ severity, title, description }) => [severity, title, description]),
    [['warning', 'Stop closed: D Street', 'Bus Stop Closed. Please use the next stop']],
  );
  assert.equal(departures[0].mayNotStop, true);
  const station = await world.board(ID.B);
  assert.deepEqual(
    [titlesOf(station), station.departures[0].alertSeverity],
    [['No lift'], undefined],
  );

  await world.update({
    notices: [...'DE'].map((letter) => notice(letter, 'Closure', 'Buses are on diversion. Sorry.')),
  });
  assert.deepEqual(titlesOf(await world.alertsAt(ID.D, ID.E)), [
    'Stop closed: Buses are on diversion',
  ]);
});

test('TfL covers its own stops, and an error in place of a list is no all-clear', async (t) => {
  const world = await startLondon(t);
  const feeds = () =>
    Promise.all([...'ADX'].map(async (letter) => (await world.alertsAt(ID[letter])).feed));
  await world.update({ lines: [tubeLine(status(6, 'Strike.'))] });
  assert.deepEqual(await feeds(), ['ok', 'ok', 'none']);
  await world.update({ lines: { message: 'Oops' } }, at('08:20'));
  assert.deepEqual(await feeds(), ['failed', 'failed', 'none']);
  assert.equal(await world.reached(), 'ABC');
});
