import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { needsShared, readShared } from '../../support/shared.js';
import { hhmm, times } from './railway.js';
import { naptanRows, playRecording } from './recorded.js';

const sample = (name) => readShared(`data/rail/${name}`);
const stamp = (at) => at.replace(/[-:]/g, '');

/** Plays one real board at the time that it was made, over the real timetable unless `files` differ. */
async function realBoard(t, name, stopId, files) {
  const { crs, generatedAt } = JSON.parse(sample(name));
  const at = `${new Date(Date.parse(generatedAt) + 1000).toISOString().slice(0, 19)}Z`;
  const ask = await playRecording(t, at, {
    [`rail-boards/${crs}/${stamp(at)}.json`]: sample(name),
    [`rail-reasons/${stamp(at)}.json`]: sample('reason-codes.json'),
    ...(files ?? { 'rail-gtfs.zip': sample('gtfs-kent-house-croydon-leeds.zip') }),
  });
  return { ask, board: await ask(`/stops/${stopId}/departures`) };
}

describe("Darwin's real answers", needsShared, () => {
  it('Kent House: one departed, one late, one cancelled, five hidden platforms, one after midnight', async (t) => {
    const { ask, board } = await realBoard(t, 'board-kent-house.json', '910GKENTHOS');
    const live = board.departures.filter((row) => row.isRealtime);
    const [late, cancelled] = live;
    assert.deepEqual(times({ departures: live }), [
      '22:17',
      '22:42',
      '22:47',
      '23:12',
      '23:17',
      '23:42',
      '23:47',
      '00:17',
    ]);
    assert.deepEqual(
      live.flatMap((row) => row.platform ?? []),
      ['3', '2', '3'],
    );
    assert.match(late.remark, /^Delayed by .* high track temperatures$/);
    assert.match(cancelled.remark, /^Cancelled because of .* defective track$/);
    assert.match(board.alerts[0].description, /Southeastern network/);

    const { trip, vehicle } = await ask(`/trips/${late.tripId}`);
    assert.equal(hhmm(trip.stopTimes.at(-1).expectedTime), '22:47');
    assert.deepEqual([vehicle.estimated, late.seq - vehicle.currentStopSeq <= 1], [true, true]);
    assert.equal((await ask(`/trips/${cancelled.tripId}`)).trip.state, 'cancelled');
  });

  it('East Croydon: two trains two hours late, with later calls cancelled', async (t) => {
    const { board } = await realBoard(t, 'board-east-croydon-disrupted.json', '910GECROYDN');
    const live = board.departures.filter((row) => row.isRealtime);
    assert.deepEqual(
      live.map((row) => [
        hhmm(row.scheduledTime),
        hhmm(row.expectedTime),
        row.headsign,
        row.status,
      ]),
      [
        ['23:52', '01:53', 'Haywards Heath', 'delayed'],
        ['00:28', '02:25', 'Three Bridges', 'delayed'],
      ],
    );
    assert.match(live[0].remark, /^Ends at Haywards Heath, not Brighton\. Not calling at Purley, /);
    assert.equal(board.alerts.length, 4);
  });

  it('East Croydon: a finished run is not listed', async (t) => {
    const { board } = await realBoard(t, 'board-east-croydon-nolog.json', '910GECROYDN');
    assert.deepEqual(times({ departures: board.departures.filter((row) => row.isRealtime) }), [
      '23:52',
    ]);
  });

  it('Victoria: a departed, suppressed row is not listed', async (t) => {
    const { board } = await realBoard(t, 'board-victoria-suppressed.json', '910GVICTRIA');
    assert.equal(board.feed, 'ok');
    assert.ok(board.departures.length > 0 && times(board).every((time) => time > '18:45'));
  });

  it('the made board: an unknown delay, a row that only arrives, and an extra bus', async (t) => {
    const { ask, board } = await realBoard(t, 'made-board-delay-and-bus.json', '910GKENTHOS');
    const bus = board.departures.find((row) => row.mode === 'bus');
    assert.deepEqual(
      [board.departures[0].note, board.departures[0].expectedTime],
      ['delay_unknown', undefined],
    );
    assert.ok(!times(board).includes('22:47'));
    const { trip } = await ask(`/trips/${bus.tripId}`);
    assert.deepEqual([trip.stopTimes.length, trip.stopTimes.at(-1).stopId], [7, '910GVICTRIA']);
  });

  it('Habrough, known only from NaPTAN: seven departed trains make an empty board', async (t) => {
    const files = { 'naptan.csv': naptanRows('9100') };
    const { board } = await realBoard(t, 'board-habrough-departed.json', '910GHABRO', files);
    assert.deepEqual([board.departures, board.feed], [[], 'ok']);
  });

  it('Cleethorpes to Sheffield: 8 calls of 31 points, forecast and later actual', async (t) => {
    const files = {
      'naptan.csv': naptanRows('9100'),
      'rail-services/202505216727044/20250521T152232Z.json': sample(
        'service-cleethorpes-sheffield.json',
      ),
      'rail-boards/HAB/20250521T230019Z.json': sample('board-habrough-departed.json'),
    };
    const path = `/trips/nr~202505216727044~rail~910GHABRO~${Date.parse('2025-05-21T20:44Z') / 1000}`;
    const before = await (await playRecording(t, '2025-05-21T15:22:32Z', files))(path);
    const after = await (await playRecording(t, '2025-05-21T23:00:19Z', files))(path);
    const count = ({ trip }, field) => trip.stopTimes.filter((stop) => stop[field]).length;
    assert.deepEqual(
      [count(before, 'name'), count(before, 'expectedTime'), before.vehicle],
      [8, 8, undefined],
    );
    assert.deepEqual([after.trip.state, count(after, 'actualTime')], ['finished', 8]);
  });
});
