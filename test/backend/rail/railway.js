// A small railway, and Darwin's answers about it. Times are London's, on a summer Friday.
import assert from 'node:assert/strict';
import { DateTime } from 'luxon';
import { LONDON, toIso } from '../../../functions/src/time/london.js';
import { pointAt, zipTables } from '../../support/gtfs.js';
import { startWorld } from '../../support/world.js';

const DATE = '2027-07-02';

const station = (name, crs, east, north) => {
  const tiploc = name.toUpperCase().slice(0, 7);
  return { id: `910G${tiploc}`, tiploc, crs, name, ...pointAt(east, north) };
};

/** A to E lie along the main line, and F is on a branch from C. */
export const STATIONS = {
  A: station('Alder', 'ALD', 0),
  B: station('Birch', 'BIR', 10),
  C: station('Cedar', 'CED', 20),
  D: station('Damson', 'DAM', 30),
  E: station('Elm', 'ELM', 40),
  F: station('Fir', 'FIR', 25, 10),
};

export const TEN_O_CLOCK = { uid: 'P10000', calls: 'A 10:00, B 10:10, C 10:20, D 10:30, E 10:40' };
export const HALF_PAST = { uid: 'P10030', calls: 'A 10:30, B 10:40, C 10:50, D 11:00, E 11:10' };

const callsOf = (train) => train.calls.split(', ').map((call) => call.split(' '));

function railGtfs(trains) {
  const tripId = ({ uid }) => `${uid}_20270101_20271231`;
  const everyDay = 'monday,tuesday,wednesday,thursday,friday,saturday,sunday';
  return zipTables({
    agency: [{ agency_id: '=OR', agency_name: 'Orchard Rail', agency_timezone: LONDON }],
    stops: Object.values(STATIONS).flatMap(({ id, tiploc, crs, name, lat, lon }) => {
      const row = { stop_code: crs, stop_name: name, stop_lat: lat, stop_lon: lon };
      return [
        {
          stop_id: `9100${tiploc}1`,
          ...row,
          location_type: 0,
          parent_station: id,
          platform_code: 1,
        },
        { stop_id: id, ...row, location_type: 1 },
      ];
    }),
    routes: [2, 714].map((type) => ({
      route_id: type,
      agency_id: '=OR',
      route_short_name: 'OR',
      route_type: type,
    })),
    calendar: `service_id,${everyDay},start_date,end_date\n1,1,1,1,1,1,1,1,20270101,20271231`,
    trips: trains.map((train) => ({
      route_id: train.isBus ? 714 : 2,
      service_id: 1,
      trip_id: tripId(train),
      trip_headsign: STATIONS[callsOf(train).at(-1)[0]].name,
    })),
    stop_times: trains.flatMap((train) =>
      callsOf(train).map(([letter, time], sequence) => ({
        trip_id: tripId(train),
        arrival_time: `${time}:00`,
        departure_time: `${time}:00`,
        stop_id: `9100${STATIONS[letter].tiploc}1`,
        stop_sequence: sequence,
      })),
    ),
  });
}

export function place(letter) {
  const { name, crs, tiploc } = STATIONS[letter];
  return { locationName: name, crs, tiploc };
}

/** Darwin's fields for a call. A time may be just "10:10", and its flag and type follow from it. */
export function point(fields) {
  const { ata, eta, atd, etd } = fields;
  const typeOf = (actual, forecast) => (actual && 'Actual') || (forecast && 'Forecast');
  const full = { platform: '1', arrivalType: typeOf(ata, eta), departureType: typeOf(atd, etd) };
  const times = {};
  for (const name of ['sta', 'eta', 'ata', 'std', 'etd', 'atd']) {
    full[`${name}Specified`] = Boolean(fields[name]);
    if (fields[name]?.length === 5) times[name] = `${DATE}T${fields[name]}:00`;
  }
  return { ...full, ...fields, ...times };
}

const identity = ({ uid }) => ({
  rid: `20270702${uid.charCodeAt(0)}${uid.slice(1)}`,
  uid,
  sdd: DATE,
  operator: 'Orchard Rail',
  operatorCode: 'OR',
  isPassengerService: true,
});

/** A train's locations, on time but for `changes`, which are by station letter. */
export const locations = (train, changes = {}) =>
  callsOf(train).map(([letter, time], seq, all) => {
    const arrival = seq > 0 && { sta: time, eta: time };
    const departure = seq < all.length - 1 && { std: time, etd: time };
    return { ...place(letter), ...point({ ...arrival, ...departure, ...changes[letter] }) };
  });

/** A train's row on Birch's board. With `later`, changes to its later calls, the row lists those. */
export function row(train, { later, ...fields } = {}) {
  const calls = callsOf(train);
  const seq = calls.findIndex(([letter]) => letter === 'B');
  const [, time] = calls[seq];
  return {
    ...identity(train),
    destination: [place(calls.at(-1)[0])],
    subsequentLocations: later && locations(train, later).slice(seq + 1),
    ...point({ std: time, etd: time, ...fields }),
  };
}

export const details = (train, changes, fields) => ({
  ...identity(train),
  serviceType: 'train',
  locations: locations(train, changes),
  ...fields,
});

export const CANCELLED = { isCancelled: true, etd: undefined, eta: undefined };
export const FLOOD = { Value: 100 };
const REASONS = [
  {
    code: 100,
    lateReason: 'This train has been delayed by flooding',
    cancReason: 'This train has been cancelled because of flooding',
  },
];

export const hhmm = (iso) => iso && DateTime.fromISO(iso, { zone: LONDON }).toFormat('HH:mm');
export const times = ({ departures }) => departures.map((one) => hhmm(one.scheduledTime));

/**
 * A backend on the railway. `darwin.board` (Birch's) and `darwin.details` are what Darwin answers:
 * an object, an HTTP status or a handler. `darwin.calls` records what it was asked.
 */
export async function startRailway(t, options = {}) {
  const { at = '10:05', trains = [TEN_O_CLOCK, HALF_PAST], rows, without = [], store } = options;
  const darwin = {
    board: options.board ?? { trainServices: rows },
    details: options.details,
    calls: [],
  };
  const answer = (content, call) => {
    darwin.calls.push(call);
    return content?.constructor === Object ? { generatedAt: toIso(call.now), ...content } : content;
  };
  const boardAt = ({ crs }) => {
    if (!['BIR', 'BIRCH'].includes(crs)) return 404;
    return darwin.board?.constructor === Object ? { ...place('B'), ...darwin.board } : darwin.board;
  };
  const source = {
    railTimetable: () => railGtfs(trains),
    railBoards: (call) => answer(boardAt(call), call),
    railServices: (call) =>
      answer((darwin.details?.rid ?? call.rid) === call.rid ? darwin.details : 404, call),
    railReasons: () => REASONS,
    ...options.source,
  };
  for (const name of without) delete source[name];

  const inFull = (time) => (time.includes('T') ? time : `${DATE}T${time}`);
  const world = await startWorld(t, { at: inFull(at), source, store });
  await world.jobs.importTimetable();

  async function ask(path) {
    const { status, body } = await world.get(path);
    assert.equal(status, 200, JSON.stringify([body, world.log.entries.at(-1)]));
    return body;
  }
  const board = (query = '') => ask(`/stops/${STATIONS.B.id}/departures${query}`);
  return {
    ...world,
    darwin,
    ask,
    board,
    setTime: (time) => world.setTime(inFull(time)),
    first: async () => (await board()).departures[0],
    open: ({ tripId }) => ask(`/trips/${tripId}`),
  };
}
