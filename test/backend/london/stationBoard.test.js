import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import {
  DLR,
  instant,
  lineStatus,
  METROLINK,
  predict,
  rowsOf,
  startLondon,
  TRAM,
  trip,
  TUBE,
} from './network.js';

// These reach C at 10:04, 10:14, 10:24 and 10:34, and westbound at 10:09 and 10:19.
const EASTBOUND = ['10:00', '10:10', '10:20', '10:30'].map((time) => trip(time));
const WESTBOUND = ['10:05', '10:15'].map((time) => trip(time, 'EDCBA'));
const TIMETABLE = ['10:04', '10:14', '10:24', '10:34'];

const boardWith = async (t, options) =>
  (await startLondon(t, { trips: EASTBOUND, ...options })).board();

describe("TfL's predictions over the timetable", () => {
  it('list a train once, with its direction and platform, counting down to expectedArrival', async (t) => {
    const board = await boardWith(t, { arrivals: predict('201', 'C 10:06', { timeToStation: 5 }) });
    const [row] = board.departures;
    assert.deepEqual(rowsOf(board), ['10:06 live', '10:14', '10:24', '10:34']);
    assert.deepEqual(
      [row.scheduledTime, row.headsign, row.direction, row.platform, row.mode, board.feed],
      [instant('10:04'), 'Elder', 'Eastbound', '1', 'metro', 'ok'],
    );
    assert.ok(board.departures.every(({ colour }) => colour === '#0098D4'));
  });

  it('leave no phantom before or between live trains, in their direction only', async (t) => {
    const arrivals = [predict('202', 'C 10:25'), predict('201', 'C 10:05')];
    const board = await boardWith(t, { trips: [...EASTBOUND, ...WESTBOUND], arrivals });
    assert.deepEqual(rowsOf(board), ['10:05 live', '10:09', '10:19', '10:25 live', '10:34']);
  });

  it('do not list an early train again at its timetabled time', async (t) => {
    const board = await boardWith(t, { arrivals: predict('201', 'C 10:02') });
    assert.deepEqual(rowsOf(board), ['10:02 live', '10:14', '10:24', '10:34']);
  });

  it('do not call a surplus train very late, nor let it swallow a later trip', async (t) => {
    const trips = ['09:45', '10:00', '10:10'].map((time) => trip(time));
    const board = await boardWith(t, {
      trips,
      arrivals: [predict('201', 'C 10:04'), predict('202', 'C 10:09')],
    });
    assert.deepEqual(rowsOf(board), ['10:04 live', '10:09 live', '10:14']);
    assert.equal(board.departures[1].status, 'on_time');
  });

  it('show a train that no timetabled trip matches', async (t) => {
    const board = await boardWith(t, { arrivals: predict('201', 'C 10:05', { to: 'A' }) });
    assert.deepEqual(rowsOf(board), ['10:04', '10:05 live', '10:14', '10:24', '10:34']);
    assert.equal(board.departures[1].scheduledTime, undefined);
    assert.equal(board.departures[1].routeId, board.departures[0].routeId);
  });

  it('give a train that turns short its real destination', async (t) => {
    const board = await boardWith(t, { arrivals: predict('201', 'C 10:03', { to: 'D' }) });
    assert.deepEqual([board.departures.length, board.departures[0].headsign], [4, 'Dogwood']);
  });

  it('keep the trains of two branches apart', async (t) => {
    const trips = [trip('10:00'), trip('10:01', 'ABCDF')];
    const arrivals = predict('201', 'C 10:03', { to: 'F', towards: 'Fig via CX' });
    const { departures } = await boardWith(t, { trips, arrivals });
    assert.deepEqual(
      departures.map((row) => row.headsign),
      ['Fig via Charing Cross', 'Elder'],
    );
  });

  it('fall back on `towards`, and on the platform, for a train with no destination', async (t) => {
    const unknown = {
      destinationNaptanId: undefined,
      destinationName: undefined,
      towards: 'Check Front of Train',
    };
    const arrivals = [predict('201', 'C 10:04'), predict('202', 'C 10:15', unknown)];
    const board = await boardWith(t, { trips: [...EASTBOUND, ...WESTBOUND], arrivals });
    assert.deepEqual(rowsOf(board), [
      '10:04 live',
      '10:09',
      '10:15 live',
      '10:19',
      '10:24',
      '10:34',
    ]);
    assert.equal(board.departures[2].headsign, 'Check Front of Train');
  });

  it('do not make departures of arrivals at a terminus, whose own trains stay Scheduled', async (t) => {
    const london = await startLondon(t, { trips: WESTBOUND, arrivals: predict('201', 'E 10:08') });
    assert.deepEqual(rowsOf(await london.board('E')), ['10:05', '10:15']);
  });

  it('list a train that may use either of two platforms once, with neither', async (t) => {
    const arrivals = [
      predict('201', 'C 10:04'),
      predict('201', 'C 10:05', { platformName: 'Eastbound - Platform 3' }),
    ];
    const { departures } = await boardWith(t, { arrivals });
    assert.deepEqual([departures.length, departures[0].platform], [4, undefined]);
  });

  it('take "null" and "Platform Unknown" for no platform', async (t) => {
    const arrivals = [
      predict('201', 'C 10:04', { platformName: 'null' }),
      predict('202', 'C 10:14', { platformName: 'Platform Unknown' }),
    ];
    assert.doesNotMatch(JSON.stringify((await boardWith(t, { arrivals })).departures), /platform/);
  });

  it('tell apart two lines that use one vehicle id, and trains that share 000', async (t) => {
    const other = { lineId: 'hammersmith-city', lineName: 'Hammersmith & City' };
    const { departures } = await boardWith(t, {
      trips: [trip('10:00'), trip('10:00', 'ABCDE', { line: 'Hammersmith and City' })],
      arrivals: [
        predict('003', 'C 10:04'),
        predict('003', 'C 10:04', other),
        predict('000', 'C 10:06, C 10:08'),
      ],
    });
    assert.deepEqual(
      departures.map((row) => row.isRealtime),
      [true, true, true, true],
    );
    assert.equal(new Set(departures.map((row) => row.tripId)).size, 4);
  });

  for (const [on, mode] of [
    [DLR, 'metro'],
    [TRAM, 'tram'],
  ]) {
    it(`cover the ${on.lineName}, whatever the timetable calls its line`, async (t) => {
      const trips = [trip('10:00', 'ABCDE', { line: '2' })];
      const board = await boardWith(t, { on, trips, arrivals: predict('', 'C 10:05', { on }) });
      assert.deepEqual([rowsOf(board), board.departures[0].mode], [['10:05 live'], mode]);
    });
  }

  it('skip a row that is not a prediction', async (t) => {
    const arrivals = [
      predict('201', 'C 10:04', { expectedArrival: 'soon' }),
      predict('202', 'C 10:05'),
    ];
    assert.deepEqual(rowsOf(await boardWith(t, { arrivals })), [
      '10:05 live',
      '10:14',
      '10:24',
      '10:34',
    ]);
  });

  it('always give each vehicle one row, with nothing Scheduled before the last', async (t) => {
    const london = await startLondon(t, { trips: EASTBOUND });
    const minutes = fc.array(fc.integer({ min: 10, max: 39 }), { minLength: 1, maxLength: 8 });
    const property = fc.asyncProperty(minutes, async (due) => {
      london.tfl.arrivals = due.map((minute, index) => predict(`${index + 1}`, `C 10:${minute}`));
      await london.store.delete([
        ...(await london.store.listIds('feedCache')).map((id) => `feedCache/${id}`),
        'feedQuota/tfl',
      ]);
      const { body } = await (
        await london.newInstance()
      ).get(`/stops/${TUBE.places.C.id}/departures`);
      const booked = body.departures.flatMap((row) => row.scheduledTime ?? []);
      assert.equal(body.departures.filter((row) => row.isRealtime).length, due.length);
      assert.ok(body.departures.slice(0, due.length).every((row) => row.isRealtime));
      assert.equal(new Set(booked).size, booked.length);
    });
    await fc.assert(property, { seed: 5, numRuns: 25 });
  });
});

describe('a closed line', () => {
  it('has no Scheduled trains while it is suspended, whatever `isNow` says', async (t) => {
    const status = lineStatus(2, { to: '10:30', isNow: false });
    assert.deepEqual(rowsOf(await boardWith(t, { status })), ['10:34']);
  });

  it('has none on Nearby, although no rider has opened a board', async (t) => {
    const london = await startLondon(t, { trips: EASTBOUND, status: lineStatus(2) });
    const { stops } = await london.ask('/stops?lat=51.5&lon=-0.17&radius=5000');
    assert.deepEqual([...new Set(stops.map((stop) => stop.departures.length))], [0]);
  });

  it('has none when the predictions fail, or the status then does', async (t) => {
    const london = await startLondon(t, { trips: EASTBOUND, arrivals: 503, status: lineStatus(2) });
    await london.board();
    london.tfl.status = 503;
    london.setTime('10:12');
    assert.deepEqual(rowsOf(await london.board()), []);
  });

  it('still shows a train that TfL predicts', async (t) => {
    const board = await boardWith(t, {
      status: lineStatus(2),
      arrivals: predict('201', 'C 10:05'),
    });
    assert.deepEqual(rowsOf(board), ['10:05 live']);
  });

  it('runs as usual away from the part that is suspended', async (t) => {
    const trips = [...EASTBOUND, ...WESTBOUND];
    const london = await startLondon(t, {
      trips,
      status: lineStatus(3, { stops: 'CDE' }),
      arrivals: predict('201', 'C 10:04', { to: 'C' }),
    });
    assert.deepEqual(rowsOf(await london.board('D')), []);
    assert.deepEqual(rowsOf(await london.board('C')), ['10:09', '10:19']);
  });

  it('is taken to be shut where TfL predicts nothing, if it names no stations', async (t) => {
    const london = await startLondon(t, {
      trips: EASTBOUND,
      status: lineStatus(3),
      arrivals: predict('201', 'B 10:02', { to: 'C' }),
    });
    assert.deepEqual(rowsOf(await london.board('D')), []);
    assert.equal(rowsOf(await london.board('B')).length, 4);
  });

  it('is not one that merely has severe delays', async (t) => {
    assert.deepEqual(rowsOf(await boardWith(t, { status: lineStatus(6) })), TIMETABLE);
  });
});

describe('old predictions', () => {
  it('are aged by their own timestamp, not by when they came', async (t) => {
    const boardAt = (timestamp) =>
      boardWith(t, { arrivals: predict('201', 'C 10:04', { timestamp }) });
    const [fresh, stale] = [await boardAt(instant('09:58:29')), await boardAt(instant('09:57:59'))];
    assert.deepEqual([fresh.departures[0].liveUntil, fresh.feed], [instant('10:00:29'), 'ok']);
    assert.deepEqual([rowsOf(stale), stale.feed], [TIMETABLE, 'failed']);
  });

  it('keep a late train on the board, as Scheduled', async (t) => {
    const london = await startLondon(t, { trips: EASTBOUND, arrivals: predict('201', 'C 10:07') });
    await london.board();
    london.tfl.arrivals = 503;
    london.setTime('10:08');
    const row = await london.first();
    assert.deepEqual(
      [row.scheduledTime, row.isRealtime, row.note],
      [instant('10:04'), false, 'signal_lost'],
    );
  });

  for (const vehicleId of ['201', '']) {
    it(`keep train "${vehicleId}", which left early, from returning as Scheduled`, async (t) => {
      const london = await startLondon(t, {
        trips: EASTBOUND,
        arrivals: predict(vehicleId, 'C 10:01'),
      });
      await london.board();
      london.tfl.arrivals = [];
      london.setTime('10:02');
      assert.deepEqual(rowsOf(await london.board()), TIMETABLE.slice(1));
    });
  }
});

describe('asking TfL', () => {
  it('takes one call for every station of a line', async (t) => {
    const london = await startLondon(t);
    await Promise.all([...'ABCD'].map(london.board));
    london.tfl.calls.length = 0;
    london.setTime('10:59');
    await Promise.all([...'ABCD'].map(london.board));
    assert.deepEqual(london.tfl.calls, ['victoria']);
  });

  it('finds a line that the timetable lacks at a station, and keeps it live', async (t) => {
    const central = { lineId: 'central', lineName: 'Central' };
    const arrivals = [predict('201', 'C 10:05'), predict('7', 'C 10:06', central)];
    const london = await startLondon(t, { arrivals });
    for (const time of ['10:00', '10:03']) {
      london.setTime(time);
      assert.deepEqual(rowsOf(await london.board()), ['10:05 live', '10:06 live']);
    }
  });

  it('has failed when no prediction can be read', async (t) => {
    const arrivals = predict('201', 'C 10:05', { expectedArrival: '15/01/2027 10:05' });
    const board = await (await startLondon(t, { arrivals })).board();
    assert.deepEqual([rowsOf(board), board.feed], [['10:04'], 'failed']);
  });

  it('is by station where a line is not one that we know', async (t) => {
    const london = await startLondon(t, { trips: [trip('10:00', 'ABCDE', { line: 'Fleet' })] });
    await london.board();
    assert.deepEqual(london.tfl.calls, [TUBE.places.C.id]);
  });

  it('is not done for Nearby', async (t) => {
    const london = await startLondon(t);
    const { stops } = await london.ask('/stops?lat=51.5&lon=-0.17&radius=5000');
    assert.deepEqual([[...new Set(stops.map(({ feed }) => feed))], london.tfl.calls], [['ok'], []]);
  });

  const refusals = {
    'a 429 in plain text': (_request, response) => response.status(429).send('Invalid app_key'),
    'an unknown id': 404,
    'an object in place of a list': { httpStatusCode: 404 },
  };
  for (const [name, arrivals] of Object.entries(refusals)) {
    it(`gives the Scheduled board, marked failed, after ${name}`, async (t) => {
      const board = await boardWith(t, { arrivals });
      assert.deepEqual([rowsOf(board), board.feed], [TIMETABLE, 'failed']);
    });
  }

  it('is not done without a key, nor for a tram elsewhere: they say that they have no live times', async (t) => {
    for (const options of [{ without: ['tflArrivals', 'tflStatus'] }, { on: METROLINK }]) {
      const board = await boardWith(t, options);
      assert.deepEqual([rowsOf(board), board.feed], [TIMETABLE, 'none']);
    }
  });
});
