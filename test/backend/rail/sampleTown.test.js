import assert from 'node:assert/strict';
import { it } from 'node:test';
import { toGtfsZip } from '../../../dev/sampleTown/formats/files.js';
import { metroFeeds, metroTables } from '../../../dev/sampleTown/metro/index.js';
import { railwayFeeds, railwayTables } from '../../../dev/sampleTown/railway/index.js';
import { dateToDay } from '../../../functions/src/time/london.js';
import { startWorld } from '../../support/world.js';

for (const at of ['2027-01-15T03:10', '2027-07-04T23:50']) {
  it(`the sample town's railway and metro have their troubles at ${at}`, async (t) => {
    const firstDay = dateToDay(at) - 1;
    const source = {
      railTimetable: () => toGtfsZip(railwayTables(firstDay)),
      busTimetable: () => toGtfsZip(metroTables(firstDay)),
      ...railwayFeeds,
      ...metroFeeds,
    };
    const { jobs, get } = await startWorld(t, { at, source });
    await jobs.importTimetable();
    await jobs.pollAlerts();
    const { body: railway } = await get('/stops/910GWNDBRYC/departures');
    const { body: metro } = await get('/stops/940GZZLUXGH/departures');
    const distinct = (rows, field) => [...new Set(rows.map((row) => row[field]))].sort();

    assert.ok(railway.departures.every((row) => row.isRealtime && row.scheduledTime));
    assert.deepEqual(distinct(railway.departures, 'status'), ['cancelled', 'delayed', 'on_time']);
    assert.deepEqual(distinct(railway.alerts, 'severity'), ['info', 'warning']);
    assert.deepEqual(distinct(metro.departures, 'routeShortName'), ['Cross']);
    assert.deepEqual([metro.departures[0].isRealtime, metro.alerts[0].severity], [true, 'severe']);
  });
}
