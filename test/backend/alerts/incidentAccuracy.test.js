import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { group, intersection, sum } from 'd3-array';
import Papa from 'papaparse';
import { createPlacer } from '../../../functions/src/alerts/placing/createPlacer.js';
import { readIncidents } from '../../../functions/src/feeds/railIncidents.js';
import { needsShared, readShared } from '../../support/shared.js';
import { startWorld } from '../../support/world.js';

// Model-labelled: for each incident, the stations on the stretch and the routes that it names.
const { data: LABELS } = Papa.parse(
  readFileSync(new URL('incidentLabels.csv', import.meta.url), 'utf8'),
  {
    header: true,
    skipEmptyLines: true,
  },
);

test('real incidents are placed at the stations that they affect', needsShared, async (t) => {
  const railTimetable = () => readShared('data/rail/gtfs-kent-house-croydon-leeds.zip');
  const world = await startWorld(t, { at: '2026-08-14T12:00:00Z', source: { railTimetable } });
  await world.jobs.importTimetable();
  const catalogue = await (await world.timetables.current()).catalogue();
  const placer = createPlacer(catalogue);
  const codesOf = (holders) =>
    holders.flatMap(({ stopIds }) =>
      stopIds.map((id) => catalogue.stops.code[catalogue.stopIndex(id)]),
    );
  // Few incidents are both unplanned and open, so cleared ones are measured too.
  const xml = String(readShared('data/rail/incidents-evening.xml.gz')).replaceAll(
    'ClearedIncident',
    'Ignored',
  );
  const { notices } = await readIncidents([Buffer.from(xml)]);

  function score({ incident, stations }) {
    const notice = notices.find(({ key }) => key.endsWith(incident));
    // The timetable is an extract: only the stations that it has for these operators can be judged.
    const known = codesOf(
      notice.scopes[0].operators.flatMap(({ code }) => placer.atlas.routesOf(code)),
    );
    const labelled = intersection(stations.split(' '), known);
    const placed = intersection(codesOf(placer.place(notice).reaches), known);
    return {
      labelled: labelled.size,
      placed: placed.size,
      right: intersection(labelled, placed).size,
    };
  }

  assert.ok(LABELS.length >= 40);
  for (const [set, labels] of group(LABELS, (label) => label.set)) {
    const scores = labels.map(score);
    const total = (field) => sum(scores, (one) => one[field]);
    const [precision, recall] = [
      total('right') / total('placed'),
      total('right') / total('labelled'),
    ];
    t.diagnostic(
      `${set}: ${labels.length} incidents, ${total('labelled')} stations, ` +
        `precision ${precision.toFixed(3)}, recall ${recall.toFixed(3)}`,
    );
    assert.ok(precision >= 0.75 && recall >= 0.85, `${set}: ${precision}, ${recall}`);
  }
});
