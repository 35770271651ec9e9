import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rollup } from 'd3-array';
import { unzipSync } from 'fflate';
import { isInForce, periodAt } from '../../../functions/src/alerts/periods.js';
import { readIncidents } from '../../../functions/src/feeds/railIncidents.js';
import { readStationMessages } from '../../../functions/src/feeds/darwinMessages.js';
import { readSituations } from '../../../functions/src/feeds/siriSx.js';
import { readLineStatuses } from '../../../functions/src/feeds/tflStatus.js';
import { readStopDisruptions } from '../../../functions/src/feeds/tflStopDisruptions.js';
import { toIso } from '../../../functions/src/time/london.js';
import { needsShared, readShared } from '../../support/shared.js';
import { startAlertWorld, titlesOf } from './support.js';

const serve = (path) => () => readShared(path);
const serveJson = (path) => () => JSON.parse(readShared(`data/${path}.json`));
const situationsFile = () => unzipSync(readShared('data/bus/sirisx-2023-08-09.zip'))['sirisx.xml'];
const countBy = (items, keyOf) => Object.fromEntries(rollup(items, (same) => same.length, keyOf));
const railTimetable = serve('data/rail/gtfs-kent-house-croydon-leeds.zip');

const startOn = (t, at, source) =>
  startAlertWorld(t, [], {
    at,
    source: { busTimetable: undefined, busDisruptions: undefined, ...source },
  });

test(
  'the real disruptions read as 92 in force, 28 to come, 9 between and 2 over',
  needsShared,
  async () => {
    const { notices, skipped, producedAt: now } = await readSituations([situationsFile()]);
    const stateOf = (notice) => {
      if (isInForce(notice, now)) return 'inForce';
      if (!periodAt(notice, now)) return 'over';
      return notice.periods[0].from > now ? 'toCome' : 'between';
    };
    assert.deepEqual(countBy(notices, stateOf), { inForce: 92, toCome: 28, between: 9, over: 2 });
    assert.deepEqual(skipped, []);
  },
);

test(
  "First Leeds's lines join, and each city centre leads with its closed stops",
  needsShared,
  async (t) => {
    const world = await startOn(t, '2022-12-03T12:00:00Z', {
      busTimetable: serve('recordings/west-yorkshire/bus-gtfs.zip'),
      busDisruptions: ({ now }) => (toIso(now) > '2023' ? situationsFile() : 404),
    });
    await world.poll('2023-08-09T14:48:01Z');

    const leeds = await world.alertsNear({ lat: 53.797, lon: -1.544 });
    assert.deepEqual(
      leeds.alerts.map(({ severity, title, routeIds }) => [severity, title, routeIds.join()]),
      [
        ['warning', 'Leeds, Wellington Street (Leeds)', 'FLDS-4,FLDS-4F'],
        ['warning', 'Leeds City Centre, Sweet Street (Leeds)', ''],
        ['warning', 'Armley, Armley Gyratory (Leeds)', 'FLDS-4,FLDS-4F'],
        ['warning', 'Leeds, Elland Road (Leeds)', 'FLDS-55'],
      ],
    );
    assert.deepEqual(titlesOf(await world.alertsNear({ lat: 53.481, lon: -2.238 })).slice(0, 2), [
      'Princess Street, Manchester - Emergency Stop Closure',
      'Bus stop suspension: Corporation Street, Manchester',
    ]);
    const bradford = titlesOf(await world.alertsNear({ lat: 53.793, lon: -1.756 }));
    assert.equal(bradford.filter((title) => title.includes('Thornton Road')).length, 1);
  },
);

test('the real incidents are all read, less the cleared ones', needsShared, async () => {
  const read = (name) => readIncidents([readShared(`data/rail/incidents-${name}.xml.gz`)]);
  const kindsOf = ({ notices }) =>
    countBy(notices, ({ severity }) => (severity === 'info' ? 'planned' : 'live'));
  const evening = await read('evening');
  assert.deepEqual(kindsOf(evening), { planned: 896, live: 10 });
  assert.deepEqual(kindsOf(await read('next-morning')), { planned: 894, live: 5 });
  // Published as 12 December to 13 September.
  const [{ to }] = evening.notices.find(({ key }) => key.includes('8AC4B8C7')).periods;
  assert.equal(toIso(to), '2026-12-14T00:00:00Z');
});

test(
  'a real incident reaches a station that it does not name, and is gone by morning',
  needsShared,
  async (t) => {
    let name = 'evening';
    const railIncidents = () => readShared(`data/rail/incidents-${name}.xml.gz`);
    const world = await startOn(t, '2026-11-17T22:23:00Z', { railTimetable, railIncidents });
    const atPulborough = async () => (await world.alertsAt('910GPULBRO')).alerts;
    const evening = await atPulborough();
    assert.match(evening[0].title, /Arundel and Horsham/);
    name = 'next-morning';
    await world.poll('2026-11-18T06:35:00Z');
    assert.deepEqual(
      (await atPulborough()).map(({ id }) => id),
      evening.slice(1).map(({ id }) => id),
    );
  },
);

test('real station messages become alerts, as text with their links', needsShared, async (t) => {
  const { nrccMessages } = serveJson('rail/board-east-croydon-disrupted')();
  const summaries = readStationMessages(nrccMessages, 1).map(
    ({ severity, links }) => `${severity} ${links.length}`,
  );
  assert.deepEqual(summaries, ['warning 1', 'warning 1', 'warning 1', 'info 0']);

  const railBoards = serveJson('rail/board-kent-house');
  const world = await startOn(t, '2026-08-14T21:24:45Z', { railTimetable, railBoards });
  const { alerts, alertFeed, departures } = await world.board('910GKENTHOS');
  assert.deepEqual([alerts.length, alertFeed, departures[0].alertSeverity], [1, 'ok', 'warning']);
  assert.match(alerts[0].description, /^Delays across the Southeastern [^<]*$/);
});

test("TfL's real notices give one alert for each event", needsShared, () => {
  const severitiesIn = (read, name) =>
    countBy(read(readShared(`data/london/${name}.json`), 1).notices, ({ severity }) => severity);
  assert.deepEqual(severitiesIn(readLineStatuses, 'line-status-disrupted'), {
    severe: 10,
    warning: 1,
  });
  assert.deepEqual(severitiesIn(readLineStatuses, 'line-status-detail'), { severe: 1, warning: 1 });
  assert.deepEqual(severitiesIn(readLineStatuses, 'line-status-bus'), { info: 11 });
  assert.deepEqual(severitiesIn(readStopDisruptions, 'stop-disruptions-bus'), {
    warning: 68,
    info: 15,
  });
  assert.throws(() => severitiesIn(readLineStatuses, 'error-404'), /not a list/);
});

test("TfL's real notices are placed with NaPTAN alone", needsShared, async (t) => {
  const naptan = String(readShared('data/bus/naptan-stops.csv.gz'));
  const stops = () => naptan.match(/^(?:.?ATCOCode|9400ZZLU|4900107).*$/gm).join('\n');

  const closures = await startOn(t, '2022-12-28T12:23:00Z', {
    stops,
    tflStopDisruptions: serveJson('london/stop-disruptions-bus'),
  });
  assert.deepEqual(titlesOf(await closures.board('490010717E')), ['Stop closed: Padfield Road']);

  const sections = await startOn(t, '2026-05-20T11:00:00Z', {
    stops,
    tflStatus: serveJson('london/line-status-detail'),
  });
  assert.deepEqual(titlesOf(await sections.alertsAt('940GZZLUTNG')), [
    'District line: severe delays',
  ]);
  assert.deepEqual(titlesOf(await sections.alertsAt('940GZZLUOXC')), []);

  const strike = await startOn(t, '2026-04-22T11:19:50Z', {
    stops,
    tflStatus: serveJson('london/line-status-disrupted'),
    tflArrivals: serveJson('london/arrivals-tube-oxford-circus'),
  });
  const board = await strike.board('940GZZLUOXC');
  const namesOf = (lines) => lines.map(({ name }) => name).sort();
  assert.deepEqual(namesOf(board.alerts.flatMap(({ lines }) => lines)), namesOf(board.lines));
  assert.ok(board.departures.length > 0 && board.departures.every((row) => row.alertSeverity));
  const routeIds = board.alerts.flatMap((alert) => alert.routeIds);
  assert.ok(board.departures.every(({ routeId }) => routeIds.includes(routeId)));
  assert.deepEqual(titlesOf(await strike.alertsAt('940GZZLUOXC')), titlesOf(board));
});
