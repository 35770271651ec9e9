import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toIso } from '../../../functions/src/time/london.js';
import { pointAt } from '../../support/gtfs.js';
import {
  at,
  incident,
  incidentsXml,
  railZip,
  startAlertWorld,
  station,
  titlesOf,
} from './support.js';

const PAGE = 'https://www.nationalrail.co.uk/service-disruptions/coldwell-20270111/';
const message = (xhtmlMessage, severity = 'Minor') => ({ severity, xhtmlMessage });
const signpost = (severity) =>
  message(`Delays at Coldwell. See <a href="${PAGE}">our site.</a>`, severity);

async function startRailway(t, { incidents = [], messages = [], source } = {}) {
  const rail = { incidents, messages, polls: 0 };
  const world = await startAlertWorld(t, [], {
    source: {
      busTimetable: undefined,
      busDisruptions: undefined,
      railTimetable: railZip,
      railIncidents() {
        rail.polls++;
        return incidentsXml(rail.incidents);
      },
      railBoards: ({ now, crs }) =>
        rail.fault ?? {
          generatedAt: toIso(now),
          crs,
          locationName: crs,
          nrccMessages: crs === 'TNA' ? rail.messages : [],
        },
      ...source,
    },
  });
  async function update(changes) {
    Object.assign(rail, changes);
    await world.clock.sleep(240);
    await world.poll();
  }
  return { ...world, rail, update };
}

test('an incident is placed by its operators and the stations in its words', async (t) => {
  const world = await startRailway(t, { source: { railBoards: undefined } });
  const cases = [
    ['ABC', 'Delays', 'Between Ayton and Coldwell'],
    ['BC', 'Delays', 'between Coldwell and Bishop’s Cross'],
    ['ACE', 'Delays', 'Between Ayton and Everly'],
    ['ABCDE', 'No trains between Ayton and Everly (Kent)', ''],
    ['BCD', 'Delays', 'Between Bishops Cross and Denby and Marsh'],
    ['ABCD', 'Delays', 'Between Coldwell and Ayton / Denby &amp; Marsh / Nowhere Junction'],
    ['AB', 'Amended 09:00 Ayton to Bishops Cross service', ''],
    ['CDE', 'Delays', 'All SE Trains services to / from Denby &amp; Marsh'],
    ['D', 'Lifts out of order at Denby & Marsh', 'Denby &amp; Marsh station'],
    ['ABCDE', 'Industrial action on Monday 1 March', 'All SE Trains routes'],
    ['', 'Delays', 'Between Ayton Road and Coldwell Parkway'],
    ['', 'Delays between Here and There', 'Between Here and There'],
    ['', 'Delays', 'Between Ayton and Bishops Cross', ['LM']],
    ['B', 'Trains diverted to Ayton / Bishops Cross', '', ['LM']],
    ['CF', 'Delays', 'Across the network', ['WM']],
    [
      'ABCF',
      'Delays',
      'SE Trains between Ayton and Bishops Cross</p><p>All LN Trains routes',
      ['SE', 'LN'],
    ],
    ['', 'Industrial action', 'Across the London Underground network', ['ZN']],
    ['ABCDEF', 'Storm', 'Across the National Rail network', ['ZN']],
    ['F', 'Fenby station closed', '', ['ZN']],
  ];
  for (const [stations, title, routes, operators] of cases) {
    await world.update({ incidents: [incident(title, routes, { operators })] });
    assert.equal(await world.stopsWithAlerts('ABCDEF', station), stations, `${title}: ${routes}`);
  }
});

test('only the trains that run over the stretch are marked', async (t) => {
  const incidents = [incident('Flooding between Coldwell and Denby & Marsh', '')];
  const world = await startRailway(t, { incidents, source: { railBoards: undefined } });
  const { departures } = await world.board(station('C'));
  const severityAt = (time) =>
    departures.find((row) => row.scheduledTime === at(time)).alertSeverity;
  assert.deepEqual(['09:25', '09:30'].map(severityAt), [undefined, 'warning']);
});

test("today's trouble leads, cleared incidents go, and distant works stay out of sight", async (t) => {
  const routes = 'Between Ayton and Everly';
  const works = (title, day) =>
    incident(title, routes, { periods: [[at('00:00', day)]], raw: { Planned: true } });
  const incidents = [
    works('Works at Ayton in two weeks', 25),
    works('Works at Ayton on Sunday', 17),
    works('Works at Ayton today', 11),
    works('Works at Everly today', 10),
    incident('Cleared', routes, { raw: { ClearedIncident: true } }),
    incident('Delays', routes),
    incident('Major disruption', routes, { raw: { IncidentPriority: 1 } }),
  ];
  const world = await startRailway(t, { incidents });
  const { alerts } = await world.board(station('A'));
  assert.deepEqual(
    alerts.map(({ severity, title }) => `${severity}: ${title}`),
    [
      'severe: Major disruption',
      'warning: Delays',
      'info: Works at Ayton today',
      'info: Works at Everly today',
      'info: Works at Ayton on Sunday',
    ],
  );
  assert.ok(!titlesOf(await world.alertsNear(pointAt(1))).includes('Works at Everly today'));
});

test('incidents are read every five minutes', async (t) => {
  const world = await startRailway(t);
  for (let minute = 0; minute < 10; minute++) await world.poll();
  assert.equal(world.rail.polls, 3);
});

test("a station's message is on the board that brought it, opens anywhere, and goes with it", async (t) => {
  const messages = [message('<p>The lifts are out of order. Ask&nbsp;staff.</p>', 'Normal')];
  const world = await startRailway(t, { messages, source: { railIncidents: undefined } });
  const { alerts, alertFeed } = await world.board(station('A'));
  assert.deepEqual(
    [
      alertFeed,
      ...alerts.flatMap(({ severity, title, description }) => [severity, title, description]),
    ],
    ['ok', 'info', 'The lifts are out of order', 'The lifts are out of order. Ask staff.'],
  );
  const { body } = await (await world.newInstance()).get(`/alerts/${alerts[0].id}`);
  assert.equal(body.alert.stops[0].name, 'Ayton');

  await world.update({ fault: 503 });
  await world.poll(at('08:15'));
  const unchecked = await world.alertsAt(station('A'));
  assert.deepEqual([unchecked.alerts.length, unchecked.feed], [1, 'failed']);

  await world.update({ fault: undefined, messages: [] });
  assert.deepEqual(titlesOf(await world.alertsAt(station('A'))), []);
  assert.deepEqual(titlesOf(await world.alertsNear(pointAt(1))), []);
});

test('a message about an incident is shown and pushed as that one incident', async (t) => {
  const world = await startRailway(t);
  await world.board(station('A'));
  await world.subscribe('phone', [station('A')]);
  await world.update({ messages: [signpost()] });
  assert.deepEqual(titlesOf(await world.board(station('A'))), ['Delays at Coldwell']);
  await world.poll();

  const raw = { InfoLinks: { InfoLink: { Uri: PAGE } } };
  await world.update({
    incidents: [incident('Points failure', 'Between Ayton and Coldwell', { raw })],
  });
  assert.deepEqual(titlesOf(await world.board(station('A'))), ['Points failure']);
  assert.deepEqual(
    world.pushes.map(({ title }) => title),
    ['Delays at Coldwell'],
  );
});

test('a message found at the first look at a station is pushed only once it gets worse', async (t) => {
  const world = await startRailway(t, { messages: [signpost()] });
  await world.board(station('A'));
  await world.subscribe('phone', [station('A')]);
  await world.poll();
  assert.equal(world.pushes.length, 0);

  await world.update({ messages: [signpost('Major')] });
  await world.board(station('A'));
  await world.poll();
  assert.equal(world.pushes.length, 1);
});
