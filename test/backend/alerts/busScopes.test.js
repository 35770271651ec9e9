import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gtfsZip, pointAt, STOPS } from '../../support/gtfs.js';
import {
  at,
  BUSES,
  consequence,
  railZip,
  situation,
  startAlertWorld,
  station,
  titlesOf,
} from './support.js';

const marksOf = ({ departures }) =>
  departures.map((row) =>
    [row.routeShortName, row.alertSeverity, row.mayNotStop].filter(Boolean).join(' '),
  );

// X and Y lie in Rutland, and the rest in Leicester.
const TWO_AREAS = {
  ...STOPS,
  X: { ...STOPS.X, id: '2680000X' },
  Y: { ...STOPS.Y, id: '2680000Y' },
};
const inTwoAreas = { busTimetable: () => gtfsZip(BUSES, { stops: TWO_AREAS }) };

test('each scope reaches its own stops and no others', async (t) => {
  const world = await startAlertWorld(t);
  const reachOf = async (scope) => {
    await world.publish([situation('Roadworks', scope)]);
    return world.stopsWithAlerts();
  };
  assert.equal(await reachOf({ stops: 'BC' }), 'BC');
  assert.equal(await reachOf({ lines: ['TEST x1'] }), 'BDE');
  assert.equal(await reachOf({ lines: ['rival 7'] }), 'EF');
  assert.equal(await reachOf({ lines: ['OTHER 7'] }), '');
  assert.equal(await reachOf({ lines: ['TEST X1'], stops: 'D' }), 'D');
  assert.equal(await reachOf({ operators: ['RIVAL'] }), 'EF');
  assert.equal(await reachOf({ operators: ['RIVAL'], stops: 'E' }), 'E');
  assert.equal(await reachOf({ operators: ['OTHER'] }), '');
  assert.equal(await reachOf({ stops: [{ ...STOPS.B, id: STOPS.B.id.toLowerCase() }] }), 'B');
  assert.equal(await reachOf({ raw: { Consequences: undefined } }), '');
});

test('only the rows of the affected line are marked, and only its pins', async (t) => {
  const world = await startAlertWorld(t, [situation('Diversion', { lines: ['TEST X1'] })]);
  assert.deepEqual(marksOf(await world.board('B')), ['7', 'X1 warning']);
  const { stops } = await world.read(`/stops?lat=${STOPS.A.lat}&lon=${STOPS.A.lon}&radius=1500`);
  assert.deepEqual(
    stops.map((stop) => stop.alertSeverity),
    [undefined, 'warning'],
  );
});

test('a line that the timetable files under another operator is found by name at its stops', async (t) => {
  const world = await startAlertWorld(t, [
    situation('Diversion', { lines: ['OLD x1'], stops: 'B' }),
  ]);
  const board = await world.board('B');
  assert.deepEqual(marksOf(board), ['7', 'X1 warning']);
  assert.deepEqual(board.alerts[0].lines, [{ name: 'X1', mode: 'bus' }]);
});

test("an area's alert stays in the area that it names, else its author's", async (t) => {
  const local = situation('Roadworks', { stops: 'A' });
  const world = await startAlertWorld(t, [local], { source: inTwoAreas });
  const reached = () => world.stopsWithAlerts('ABFXY', (letter) => TWO_AREAS[letter].id);

  await world.publish([situation('Snow', { severity: 'verySevere' })]);
  assert.equal(await reached(), 'ABF');
  assert.deepEqual(marksOf(await world.board('B')), ['7 severe', 'X1 severe']);
  assert.deepEqual(titlesOf(await world.alertsNear(STOPS.C)), ['Snow']);
  assert.deepEqual(titlesOf(await world.alertsNear(STOPS.X)), []);

  await world.publish([situation('Snow', { places: ['049'] })]);
  assert.equal(await reached(), 'XY');

  await world.publish([situation('Snow', { raw: { ParticipantRef: 'Stranger' } })]);
  assert.equal(await reached(), '');
});

test("of an operator's two lines with one number, the author's own is meant", async (t) => {
  const situations = [
    situation('Roadworks', { stops: 'A' }),
    situation('Late', { lines: ['TEST 7'] }),
  ];
  const world = await startAlertWorld(t, situations, { source: inTwoAreas });
  assert.equal(await world.stopsWithAlerts('ACX', (letter) => TWO_AREAS[letter].id), 'AC');
});

test("a council's notice about trains reaches its stations, and no bus stop", async (t) => {
  const source = { railTimetable: railZip };
  const world = await startAlertWorld(t, [situation('Works', { mode: 'rail', places: ['027'] })], {
    source,
  });
  assert.equal(await world.stopsWithAlerts('ABC', station), 'A');
  assert.equal(await world.stopsWithAlerts(), '');
  assert.equal((await world.alertsAt(station('A'))).feed, 'none');
});

test('a tram line joins by any of its spellings, and a station by any of its codes', async (t) => {
  const stops = { A: { ...STOPS.A, id: '9400ZZMAAAA1' }, B: { ...STOPS.B, id: '9400ZZMABBB1' } };
  const trams = [{ line: 'Blue Line', type: 0, calls: 'A 09:00, B 09:04' }];
  const world = await startAlertWorld(t, [], {
    source: { busTimetable: () => gtfsZip(trams, { stops }) },
  });
  const scopes = [
    ...['blueline', 'BLUE', 'Blue_Line'].map((name) => ({ lines: [`TEST ${name}`] })),
    ...['9400ZZMAAAA', '9400ZZMAAAA1', '940GZZMAAAA'].map((id) => ({ stops: [{ id }] })),
  ];
  for (const scope of scopes) {
    await world.publish([situation('Works', { mode: 'tram', ...scope })]);
    assert.deepEqual(
      marksOf(await world.board('940GZZMAAAA')),
      ['Blue Line warning'],
      JSON.stringify(scope),
    );
  }
});

test('the radius counts to the nearest affected stop, listed in the timetable or not', async (t) => {
  const unlisted = { id: '2690000Q', name: 'Q Street', ...pointAt(0, 3) };
  const situations = [
    situation('Line', { lines: ['RIVAL 7'] }),
    situation('Stop', { stops: [unlisted] }),
  ];
  const world = await startAlertWorld(t, situations);
  assert.deepEqual(titlesOf(await world.alertsNear(STOPS.A, 2900)), []);
  assert.deepEqual(titlesOf(await world.alertsNear(STOPS.A, 3900)), ['Stop']);
  assert.deepEqual(titlesOf(await world.alertsNear(STOPS.A, 4100)), ['Stop', 'Line']);
  assert.deepEqual(titlesOf(await world.alertsAt(unlisted.id)), ['Stop']);
});

test('a closed stop is a warning however it was rated, and its buses may not stop', async (t) => {
  const world = await startAlertWorld(t, [
    situation('Bus stop suspended', { stops: 'B', severity: 'slight' }),
  ]);
  const board = await world.board('B');
  assert.deepEqual(marksOf(board), ['7 warning true', 'X1 warning true']);
  assert.equal(board.alerts[0].stopClosed, true);

  await world.publish([situation('Mill Lane closed', { stops: 'B', severity: 'slight' })]);
  assert.deepEqual(marksOf(await world.board('B')), ['7 info', 'X1 info']);
});

test('so is a stop that a diversion misses, but not one that is only kept out of planners', async (t) => {
  const blocked = { stops: 'B', severity: 'slight', blocking: true };
  const world = await startAlertWorld(t, [situation('Buses divert by Mill Lane', blocked)]);
  const board = await world.board('B');
  assert.deepEqual(marksOf(board), ['7 warning true', 'X1 warning true']);
  assert.equal(board.alerts[0].stopClosed, undefined);

  await world.publish([situation('Temporary traffic lights', blocked)]);
  assert.deepEqual(marksOf(await world.board('B')), ['7 info', 'X1 info']);
});

test('the rest of a route is told of a closed stop without being closed itself', async (t) => {
  const Consequence = [
    consequence({ lines: ['TEST 7'], stops: 'ABC' }),
    consequence({ lines: ['TEST 7'], stops: 'B', blocking: true }),
  ];
  const world = await startAlertWorld(t, [
    situation('Stop closed', { raw: { Consequences: { Consequence } } }),
  ]);
  assert.deepEqual(marksOf(await world.board('B')), ['7 warning true', 'X1']);
  const elsewhere = await world.board('A');
  assert.deepEqual(marksOf(elsewhere), ['7 warning']);
  assert.equal(elsewhere.alerts[0].stopClosed, undefined);
  const { alert } = await world.read(`/alerts/${elsewhere.alerts[0].id}`);
  assert.deepEqual(
    alert.stops.map(({ name }) => name),
    ['B Street'],
  );
});

test('a row is marked by what is in force when it leaves', async (t) => {
  const world = await startAlertWorld(t, [
    situation('Stop closed', { stops: 'B', periods: [[at('09:05')]] }),
  ]);
  assert.deepEqual(marksOf(await world.board('B')), ['7', 'X1 warning true']);
});

test('a trip carries the alerts of its own line and stops', async (t) => {
  const world = await startAlertWorld(t, [
    situation('Own stop', { stops: 'C' }),
    situation('Other stop', { stops: 'D' }),
    situation('Other line', { lines: ['TEST X1'] }),
    situation('Tomorrow', { lines: ['TEST 7'], periods: [[at('06:00', 12)]] }),
  ]);
  const [{ tripId }] = (await world.board('A')).departures;
  assert.deepEqual(titlesOf(await world.read(`/trips/${tripId}`)), ['Own stop']);
});
