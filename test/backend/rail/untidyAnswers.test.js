import assert from 'node:assert/strict';
import { it } from 'node:test';
import { toIso } from '../../../functions/src/time/london.js';
import { predict, startLondon } from '../london/network.js';
import { row, startRailway, TEN_O_CLOCK } from './railway.js';

/** Every copy of a JSON value that has one field, at any depth, absent or null. */
function* withAGap(value) {
  for (const [key, field] of Object.entries(value)) {
    const inner = field && typeof field === 'object' ? withAGap(field) : [];
    for (const gap of [undefined, null, ...inner]) {
      yield Object.assign(structuredClone(value), { [key]: gap });
    }
  }
}

/** Asks a new instance, with nothing cached, for a board and each of its trips. */
async function expectWholeRows(world, stopId, answer) {
  const cached = (await world.store.listIds('feedCache')).map((id) => `feedCache/${id}`);
  await world.store.delete([...cached, 'feedQuota/darwin', 'feedQuota/tfl']);
  const { get, close } = await world.newInstance();
  const message = JSON.stringify(answer);
  const { body } = await get(`/stops/${stopId}/departures`);
  assert.ok(body.departures?.length > 0, message);
  for (const { tripId, headsign, routeShortName } of body.departures) {
    const opened = await get(`/trips/${tripId}`);
    assert.ok(headsign && routeShortName && opened.body.trip?.headsign, message);
    assert.doesNotMatch(JSON.stringify([body, opened]), /null|undefined|NaN/, message);
  }
  close();
}

const EXTRA = { uid: 'X00007', calls: 'B 10:25, C 10:45' };

it("a gap anywhere in Darwin's row leaves a board whose rows are whole, and open", async (t) => {
  const railway = await startRailway(t, { trains: [TEN_O_CLOCK] });
  const { stop } = await railway.board();
  for (const answer of withAGap(row(EXTRA, { later: {} }))) {
    railway.darwin.board = { trainServices: [answer] };
    await expectWholeRows(railway, stop.id, answer);
  }
});

it("so does a gap anywhere in TfL's prediction", async (t) => {
  const london = await startLondon(t);
  const { stop } = await london.board();
  for (const answer of withAGap(predict('201', 'C 10:03', { currentLocation: 'At Beech' })[0])) {
    london.tfl.arrivals = [answer];
    await expectWholeRows(london, stop.id, answer);
  }
});

it('a byte-order mark and Windows line ends change nothing', async (t) => {
  const rows = [row(TEN_O_CLOCK, { etd: '10:12' })];
  const clean = await startRailway(t, { rows });
  const answer = { crs: 'BIR', generatedAt: toIso(clean.clock.now()), trainServices: rows };
  const board = `\uFEFF${JSON.stringify(answer, null, 2).replaceAll('\n', '\r\n')}`;
  assert.deepEqual(await (await startRailway(t, { board })).board(), await clean.board());
});
