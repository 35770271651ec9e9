import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  CANCELLED,
  FLOOD,
  HALF_PAST,
  hhmm,
  place,
  point,
  row,
  startRailway,
  STATIONS,
  TEN_O_CLOCK,
  times,
} from './railway.js';

const firstRow = async (t, fields, options) =>
  (await startRailway(t, { rows: [row(TEN_O_CLOCK, fields)], ...options })).first();

describe("Darwin's board over the timetable", () => {
  it('gives a late train its expected time and the reason in words', async (t) => {
    const train = await firstRow(t, { etd: '10:17', delayReason: FLOOD });
    assert.deepEqual(
      [
        hhmm(train.scheduledTime),
        hhmm(train.expectedTime),
        train.isRealtime,
        train.status,
        train.remark,
      ],
      ['10:10', '10:17', true, 'delayed', 'Delayed by flooding'],
    );
  });

  it('does not give the reason for a delay that has been made up', async (t) => {
    const train = await firstRow(t, { delayReason: FLOOD });
    assert.deepEqual([train.status, train.remark], ['on_time', undefined]);
  });

  it('keeps a train that is hours late, as its timetabled trip', async (t) => {
    const train = await firstRow(t, { etd: '13:20' }, { at: '13:00' });
    assert.deepEqual([hhmm(train.scheduledTime), train.seq], ['10:10', 1]);
  });

  it('keeps a train that is overdue until Darwin says that it has left', async (t) => {
    const train = await firstRow(t, {}, { at: '10:16' });
    assert.deepEqual([hhmm(train.expectedTime), train.isRealtime], ['10:10', true]);
  });

  it('marks a change of platform, but not a change of end', async (t) => {
    const moved = await firstRow(t, { platform: '4' });
    const same = await firstRow(t, { platform: '1A' });
    assert.deepEqual([moved.platform, moved.platformChanged], ['4', true]);
    assert.deepEqual([same.platform, same.platformChanged], ['1A', undefined]);
  });

  it('shows a cancellation once, with its reason and the next train', async (t) => {
    const railway = await startRailway(t, {
      rows: [row(TEN_O_CLOCK, { ...CANCELLED, cancelReason: FLOOD }), row(HALF_PAST)],
    });
    const board = await railway.board();
    const [train] = board.departures;
    assert.deepEqual(times(board), ['10:10', '10:40']);
    assert.deepEqual(
      [train.status, train.expectedTime, train.remark, hhmm(train.nextOfLine)],
      ['cancelled', undefined, 'Cancelled because of flooding', '10:40'],
    );
  });

  it('shows a cancellation, and no bare code, when the reasons cannot be had', async (t) => {
    for (const options of [{ without: ['railReasons'] }, { source: { railReasons: () => 500 } }]) {
      const train = await firstRow(t, { ...CANCELLED, cancelReason: FLOOD }, options);
      assert.deepEqual([train.status, train.remark], ['cancelled', undefined]);
    }
  });

  it('gives a delay of unknown length no countdown, even if Darwin has a guess', async (t) => {
    const train = await firstRow(t, { departureType: 'Delayed', etd: '10:31' }, { at: '10:30' });
    assert.deepEqual(
      [train.status, train.note, train.isRealtime, train.expectedTime],
      ['delayed', 'delay_unknown', true, undefined],
    );
  });

  it('uses no time whose flag is false', async (t) => {
    const train = await firstRow(t, {
      etd: '10:25',
      etdSpecified: false,
      atd: '0001-01-01T00:00:00',
      atdSpecified: false,
      departureType: undefined,
    });
    assert.deepEqual(
      [hhmm(train.scheduledTime), train.isRealtime, train.expectedTime],
      ['10:10', false, undefined],
    );
  });

  it('reads a time with seven decimals', async (t) => {
    const train = await firstRow(t, { etd: '2027-07-02T10:12:33.3906562' });
    assert.equal(train.expectedTime, '2027-07-02T09:12:33Z');
  });

  it("leaves trains beyond Darwin's answer as Scheduled", async (t) => {
    const railway = await startRailway(t, {
      board: { trainServices: [row(TEN_O_CLOCK)], isTruncated: true },
    });
    const { departures, feed } = await railway.board();
    assert.deepEqual(
      departures.map((one) => [one.isRealtime, one.remark]),
      [
        [true, undefined],
        [false, undefined],
      ],
    );
    assert.equal(feed, 'ok');
  });

  it('warns of a timetabled train that Darwin passes over, as on a bank holiday', async (t) => {
    const railway = await startRailway(t, { rows: [row(HALF_PAST)] });
    assert.match((await railway.first()).remark, /may not run/);
  });

  it('warns too when it is the last train, or when none runs, but not beyond a list cut off', async (t) => {
    const trainServices = [row(TEN_O_CLOCK)];
    const warnings = async (board) => {
      const { departures } = await (await startRailway(t, { board })).board();
      return departures.map(({ remark }) => /may not run/.test(remark));
    };
    assert.deepEqual(await warnings({ trainServices }), [false, true]);
    assert.deepEqual(await warnings({}), [true, true]);
    assert.deepEqual(await warnings({ trainServices, isTruncated: true }), [false, false]);
  });

  it('takes absent lists for empty ones, and skips a row that is not a service', async (t) => {
    for (const board of [{}, { trainServices: [null, { uid: 7 }], busServices: null }]) {
      const answer = await (await startRailway(t, { board })).board();
      assert.deepEqual([times(answer), answer.feed], [['10:10', '10:40'], 'ok']);
    }
  });

  it('serves the timetable, platforms included, without a key', async (t) => {
    const railway = await startRailway(t, {
      without: ['railBoards', 'railServices', 'railReasons'],
    });
    const { departures, feed } = await railway.board();
    assert.deepEqual([departures.length, departures[0].platform, feed], [2, '1', 'none']);
    assert.equal((await railway.open(departures[0])).feed, 'none');
  });

  it("hands a station's messages to the alerts", async (t) => {
    const message = {
      category: 'Station',
      severity: 'Major',
      xhtmlMessage: '<p>The footbridge is shut.</p>',
    };
    const railway = await startRailway(t, { board: { nrccMessages: [message] } });
    const { alerts } = await railway.board();
    assert.deepEqual(
      alerts.map((alert) => alert.severity),
      ['severe'],
    );
  });
});

describe('what is not a departure', () => {
  const cases = {
    'a train that has left, early at that': { atd: '10:04' },
    'a train that has passed without a report': { departureType: 'NoLog' },
    'a row without a booked departure': { sta: '10:10', std: undefined, etd: undefined },
    'a suppressed row': { serviceIsSupressed: true },
    "a suppressed row in the schema's spelling": { serviceIsSuppressed: true },
    'an operational call': { isOperationalCall: true },
    'a train that carries no passengers': { isPassengerService: false },
  };
  for (const [name, fields] of Object.entries(cases)) {
    it(`${name}, not even from the timetable`, async (t) => {
      const railway = await startRailway(t, { rows: [row(TEN_O_CLOCK, fields)] });
      assert.deepEqual(times(await railway.board()), ['10:40']);

      railway.darwin.board = 503;
      railway.setTime('10:09');
      assert.deepEqual(times(await railway.board()), ['10:40']);
    });
  }

  it('any row of a board whose services are unavailable', async (t) => {
    const board = { trainServices: [row(TEN_O_CLOCK)], servicesAreUnavailable: true };
    const { departures, feed } = await (await startRailway(t, { board })).board();
    assert.deepEqual([departures, feed], [[], 'failed']);
  });
});

describe('a hidden platform', () => {
  const cases = {
    'on its row': { trainServices: [row(TEN_O_CLOCK, { platformIsHidden: true })] },
    'for the whole board': {
      trainServices: [row(TEN_O_CLOCK, { platform: '9' })],
      platformsAreHidden: true,
    },
    'for all we know, as Darwin is down': 503,
  };
  for (const [name, board] of Object.entries(cases)) {
    it(`stays hidden when it is so ${name}`, async (t) => {
      const railway = await startRailway(t, { board });
      const { departures } = await railway.board();
      const { trip } = await railway.open(departures[0]);
      assert.equal(departures.length, 2);
      assert.doesNotMatch(JSON.stringify([departures, trip]), /platform/);
    });
  }
});

describe('a train whose route has changed', () => {
  const cutShort = { destination: [place('C')], futureCancellation: true };
  const callingAt = (railway, letter) => railway.board(`?callingAt=${STATIONS[letter].id}`);

  for (const [name, later] of [
    ['with', { D: CANCELLED, E: CANCELLED }],
    ['without', undefined],
  ]) {
    it(`is not cancelled when cut short further on, on a board ${name} details`, async (t) => {
      const railway = await startRailway(t, { rows: [row(TEN_O_CLOCK, { ...cutShort, later })] });
      const train = await railway.first();
      assert.deepEqual(
        [train.status, train.headsign, train.remark],
        ['on_time', 'Cedar', 'Ends at Cedar, not Elm'],
      );
      assert.deepEqual(times(await callingAt(railway, 'C')), ['10:10', '10:40']);
      assert.deepEqual(times(await callingAt(railway, 'D')), ['10:40']);
    });
  }

  it('is headed for its last running call, whatever Darwin still calls its destination', async (t) => {
    assert.equal((await firstRow(t, { later: { E: CANCELLED } })).headsign, 'Damson');
    assert.equal((await firstRow(t, { currentDestinations: [place('C')] })).headsign, 'Cedar');
  });

  it('is cancelled for a rider at the station where it now ends', async (t) => {
    const train = await firstRow(t, {
      destination: [place('B')],
      etd: undefined,
      departureType: 'Forecast',
    });
    assert.equal(train.status, 'cancelled');
  });

  it('names the stops that it will miss', async (t) => {
    const railway = await startRailway(t, {
      rows: [row(TEN_O_CLOCK, { later: { C: CANCELLED, D: CANCELLED } })],
    });
    assert.equal((await railway.first()).remark, 'Not calling at Cedar or Damson');
    assert.deepEqual(times(await callingAt(railway, 'C')), ['10:40']);
  });

  it('asks for the details of a board only when a train will miss stops', async (t) => {
    const railway = await startRailway(t, {
      rows: [row(TEN_O_CLOCK, { futureCancellation: true })],
    });
    assert.equal((await railway.first()).remark, 'Some stops are cancelled');
    const { operation, query } = railway.darwin.calls.at(-1);
    assert.deepEqual(
      [operation, query.services, query.numRows],
      ['GetDepBoardWithDetails', 'P', '9'],
    );
  });

  const portions = [
    TEN_O_CLOCK,
    { uid: 'P10000_P20000', calls: 'A 10:00, B 10:10, C 10:20, F 10:35' },
  ];

  it('is one row with both destinations when it divides', async (t) => {
    const associations = [{ category: 'divide', rid: '202707028020000' }];
    const fields = { destination: [place('E'), place('F')], later: { C: { associations } } };
    const railway = await startRailway(t, { trains: portions, rows: [row(TEN_O_CLOCK, fields)] });
    const { departures } = await callingAt(railway, 'F');
    assert.deepEqual(times(await railway.board()), ['10:10']);
    assert.equal(departures[0].headsign, 'Elm & Fir');
    assert.match(departures[0].remark, /^Divides at Cedar/);
  });

  it('is one row with both destinations in the timetable alone', async (t) => {
    const railway = await startRailway(t, { trains: portions, without: ['railBoards'] });
    assert.deepEqual(
      (await railway.board()).departures.map((one) => one.headsign),
      ['Elm & Fir'],
    );
  });

  it("does not divide where its carriages' next trip is linked", async (t) => {
    const train = await firstRow(t, { later: { E: { associations: [{ category: 'next' }] } } });
    assert.equal(train.remark, undefined);
  });
});

describe('"Calling at"', () => {
  const fast = { uid: 'P10015', calls: 'A 10:07, B 10:15, E 10:35' };
  const back = { uid: 'P10020', calls: 'C 10:10, B 10:20, A 10:30' };

  it('offers every later station by name, and keeps the trains that call there', async (t) => {
    const railway = await startRailway(t, { trains: [TEN_O_CLOCK, fast, back], rows: [row(fast)] });
    const board = await railway.board(`?callingAt=${STATIONS.C.id}`);
    assert.deepEqual(times(board), ['10:10']);
    assert.deepEqual(
      board.callingPoints.map(({ name }) => name),
      ['Alder', 'Cedar', 'Damson', 'Elm'],
    );
  });

  it('leaves out junctions, stations run through and operational stops', async (t) => {
    const subsequentLocations = [
      { locationName: 'Birch Junction', tiploc: 'BIRCHJN', ...point({ std: '10:16' }) },
      { ...place('C'), ...point({ std: '10:22', isPass: true }) },
      { ...place('D'), ...point({ std: '10:28', isOperational: true }) },
      { ...place('E'), tiploc: 'ELMLOW', ...point({ sta: '10:35', eta: '10:35' }) },
    ];
    const railway = await startRailway(t, {
      trains: [fast],
      rows: [{ ...row(fast), subsequentLocations }],
    });
    assert.deepEqual((await railway.board()).callingPoints, [{ id: STATIONS.E.id, name: 'Elm' }]);
  });
});

describe('buses, and trains that the timetable lacks', () => {
  const extra = { uid: 'X00007', calls: 'B 10:25, C 10:45, F 11:05' };

  it('asks for buses apart from trains, by London time', async (t) => {
    const railway = await startRailway(t);
    await railway.board();
    const asked = railway.darwin.calls.map(({ query, time }) => [
      query.services,
      query.numRows,
      time,
    ]);
    assert.deepEqual(asked.sort(), [
      ['B', '9', '20270702T100500'],
      ['P', '149', '20270702T100500'],
    ]);
  });

  it('marks a timetabled replacement bus as a bus, once', async (t) => {
    const railway = await startRailway(t, {
      trains: [{ ...extra, isBus: true }],
      board: { busServices: [row(extra)] },
    });
    const { departures } = await railway.board();
    assert.deepEqual(
      departures.map((one) => [one.mode, hhmm(one.scheduledTime)]),
      [['bus', '10:25']],
    );
  });

  for (const [list, mode] of [
    ['trainServices', 'rail'],
    ['busServices', 'bus'],
  ]) {
    it(`shows an extra ${mode} service, which opens on another instance`, async (t) => {
      const railway = await startRailway(t, {
        at: '10:20',
        board: { [list]: [row(extra, { later: {} })] },
      });
      const added = await railway.first();
      assert.deepEqual(
        [
          added.mode,
          added.headsign,
          added.routeShortName,
          hhmm(added.expectedTime),
          added.scheduledTime,
        ],
        [mode, 'Fir', 'Orchard Rail', '10:25', undefined],
      );
      assert.equal(encodeURIComponent(added.tripId), added.tripId);

      const { body } = await (await railway.newInstance()).get(`/trips/${added.tripId}`);
      assert.equal(body.trip.mode, mode);
      assert.deepEqual(
        body.trip.stopTimes.map((stop) => `${stop.name} ${hhmm(stop.expectedTime)}`),
        ['Birch 10:25', 'Cedar 10:45', 'Fir 11:05'],
      );
    });
  }

  it('gives a cancelled extra train the only time that it has', async (t) => {
    const railway = await startRailway(t, { at: '10:20', rows: [row(extra, CANCELLED)] });
    const added = await railway.first();
    assert.deepEqual([added.status, hhmm(added.scheduledTime)], ['cancelled', '10:25']);
  });

  it('asks by TIPLOC for a station known only from NaPTAN', async (t) => {
    const naptan = Object.values(STATIONS).map(
      ({ tiploc, name, lat, lon }) =>
        `9100${tiploc},${name} Rail Station,Orchard,${lon},${lat},RLY,active`,
    );
    const stops = () =>
      ['ATCOCode,CommonName,LocalityName,Longitude,Latitude,StopType,Status', ...naptan].join('\n');
    const railway = await startRailway(t, {
      source: { stops },
      without: ['railTimetable'],
      rows: [row(TEN_O_CLOCK)],
    });
    const train = await railway.first();
    assert.deepEqual([train.headsign, train.isRealtime], ['Elm', true]);
    assert.equal(railway.darwin.calls[0].operation, 'GetDepartureBoardByTIPLOC');
    assert.deepEqual(
      (await railway.open(train)).trip.stopTimes.map(({ name }) => name),
      ['Birch', 'Elm'],
    );
  });
});

describe('finding the run that Darwin means', () => {
  it('matches a train that starts after midnight to the day before', async (t) => {
    const night = { uid: 'P00030', calls: 'A 24:30, B 24:40, C 24:50' };
    const rows = [row(night, { std: '00:40', etd: '00:43' })];
    const { departures } = await (
      await startRailway(t, { at: '00:20', trains: [night], rows })
    ).board();
    assert.deepEqual(
      departures.map((one) => [hhmm(one.scheduledTime), one.isRealtime]),
      [['00:40', true]],
    );
  });

  it('matches a retimed train, and lists it once', async (t) => {
    const railway = await startRailway(t, {
      rows: [row(TEN_O_CLOCK, { std: '10:14', etd: '10:14' })],
    });
    assert.deepEqual(times(await railway.board()), ['10:14', '10:40']);
  });

  it('tells apart the two calls of a train that loops', async (t) => {
    const loop = { uid: 'P10001', calls: 'B 10:10, C 10:20, B 10:30, A 10:40' };
    const rows = [row(loop, { atd: '10:10' }), row(loop, { std: '10:30', etd: '10:33' })];
    const { departures } = await (
      await startRailway(t, { at: '10:10', trains: [loop], rows })
    ).board();
    assert.deepEqual(
      departures.map((one) => [one.seq, hhmm(one.expectedTime)]),
      [[2, '10:33']],
    );
  });

  const autumn = [
    ['the first 01:30', '25:30', '01:35', '00:30', '00:35'],
    ['the first 01:30, running into the second hour', '25:30', '01:10', '00:30', '01:10'],
    ['the second 01:30', '26:30', '01:35', '01:30', '01:35'],
  ];
  for (const [name, timetabled, etd, scheduledUtc, expectedUtc] of autumn) {
    it(`reads ${name} on the night that the clocks go back`, async (t) => {
      const night = { uid: 'P00130', calls: `B ${timetabled}, C 27:00` };
      const rows = [row(night, { std: '2027-10-31T01:30:00', etd: `2027-10-31T${etd}:00` })];
      const railway = await startRailway(t, { at: '2027-10-31T00:15:00Z', trains: [night], rows });
      const { departures } = await railway.board();
      assert.deepEqual(
        departures.map((one) => [one.scheduledTime, one.expectedTime]),
        [[`2027-10-31T${scheduledUtc}:00Z`, `2027-10-31T${expectedUtc}:00Z`]],
      );
    });
  }
});
