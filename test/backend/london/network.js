// A small Tube line and bus route, and TfL's answers about them. Times are on a winter Friday.
import assert from 'node:assert/strict';
import { toIso } from '../../../functions/src/time/london.js';
import { gtfsZip } from '../../support/gtfs.js';
import { startWorld } from '../../support/world.js';

export const instant = (time) => `2027-01-15T${time.padEnd(8, ':00')}Z`;

const NAMES = {
  A: 'Ash',
  B: 'Beech',
  C: "Cherry & Crab's Cross",
  D: 'Dogwood',
  E: 'Elder',
  F: 'Fig',
};
const KILOMETRE_EAST = 0.0144;

const stopsLike = (idOf, suffix = '') =>
  Object.fromEntries(
    Object.entries(NAMES).map(([letter, name], index) => [
      letter,
      { id: idOf(letter), name: name + suffix, lat: 51.5, lon: -0.2 + index * KILOMETRE_EAST },
    ]),
  );

const system = (code, modeName, lineName, suffix) => ({
  modeName,
  lineName,
  type: modeName === 'tram' ? 0 : 1,
  places: stopsLike((letter) => `940GZZ${code}TS${letter}`, suffix),
  platforms: stopsLike((letter) => `9400ZZ${code}TS${letter}1`, suffix),
});
const poles = stopsLike((letter) => `49000000${letter}`);

/** Each has stops A to F, running east a kilometre apart. */
export const TUBE = system('LU', 'tube', 'Victoria', ' Underground Station');
export const DLR = system('DL', 'dlr', 'DLR', ' DLR Station');
export const TRAM = system('CR', 'tram', 'Tram', ' Tram Stop');
export const METROLINK = system('MA', 'tram', 'Blue', '');
export const BUS = { modeName: 'bus', lineName: 'N8', type: 3, places: poles, platforms: poles };

/** A timetabled trip that leaves its first stop at `time` and takes 2 minutes between stops. */
export function trip(time, letters = 'ABCDE', more = {}) {
  const at = (index) => toIso(Date.parse(instant(time)) / 1000 + index * 120).slice(11, 16);
  return {
    calls: [...letters].map((letter, index) => `${letter} ${at(index)}`).join(', '),
    ...more,
  };
}

/** One vehicle's predictions, from `calls` such as "C 10:05, D 10:07". It is bound for E unless `to`. */
export function predict(vehicleId, calls, { on = TUBE, to = 'E', ...fields } = {}) {
  return calls.split(', ').map((call) => {
    const [letter, time] = call.split(' ');
    return {
      vehicleId,
      naptanId: on.places[letter].id,
      stationName: on.places[letter].name,
      lineId: on.lineName.toLowerCase(),
      lineName: on.lineName,
      modeName: on.modeName,
      platformName: to < letter ? 'Westbound - Platform 2' : 'Eastbound - Platform 1',
      direction: to < letter ? 'inbound' : 'outbound',
      destinationNaptanId: on === BUS ? '' : on.places[to].id,
      destinationName: on.places[to].name,
      expectedArrival: instant(time),
      ...fields,
    };
  });
}

export const lineStatus = (statusSeverity, { stops = '', to = '14:00', isNow = true } = {}) => [
  {
    id: 'victoria',
    name: 'Victoria',
    modeName: 'tube',
    lineStatuses: [
      {
        statusSeverity,
        validityPeriods: [{ fromDate: instant('09:00'), toDate: instant(to), isNow }],
        disruption: {
          affectedStops: [...stops].map((letter) => ({ naptanId: TUBE.places[letter].id })),
        },
      },
    ],
  },
];

/** A board's rows, as "10:05 live" or, if Scheduled, "10:14". */
export const rowsOf = ({ departures }) =>
  departures.map((row) =>
    row.isRealtime ? `${row.expectedTime.slice(11, 16)} live` : row.scheduledTime.slice(11, 16),
  );

/** A backend at 10:00. `tfl.arrivals` and `tfl.status` are what TfL answers, and `tfl.calls` what it was asked. */
export async function startLondon(t, options = {}) {
  const { on = TUBE, trips = [trip('10:00')], arrivals = [], status = [], without = [] } = options;
  const tfl = { arrivals, status, calls: [] };
  const onLine = trips.map((one) => ({ line: on.lineName, type: on.type, ...one }));
  const source = {
    busTimetable: () => gtfsZip(onLine, { stops: on.platforms }),
    tflStatus: () => tfl.status,
    tflArrivals({ now, ids }) {
      tfl.calls.push(ids);
      if (!Array.isArray(tfl.arrivals)) return tfl.arrivals;
      return tfl.arrivals.flat().map((row) => ({ timestamp: toIso(now), ...row }));
    },
    ...options.source,
  };
  for (const name of without) delete source[name];
  const world = await startWorld(t, { at: instant('10:00'), source });
  await world.jobs.importTimetable();

  async function ask(path) {
    const { status: code, body } = await world.get(path);
    assert.equal(code, 200, JSON.stringify([body, world.log.entries.at(-1)]));
    return body;
  }
  const board = (letter = 'C') => ask(`/stops/${on.places[letter].id}/departures`);
  return {
    ...world,
    tfl,
    ask,
    board,
    first: async (letter) => (await board(letter)).departures[0],
    open: ({ tripId }) => ask(`/trips/${tripId}`),
    setTime: (time) => world.setTime(instant(time)),
  };
}
