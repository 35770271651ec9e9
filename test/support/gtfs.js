import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

const ORIGIN = { lat: 52.63, lon: -1.14 };
const KILOMETRE = { lat: 0.008987, lon: 0.01477 };

// Kilometres east and north: A to F lie along one road, L closes a loop, X and Y are far away.
// prettier-ignore
const GRID = {
  A: [0, 0], B: [1, 0], C: [2, 0], D: [3, 0], E: [4, 0], F: [5, 0], L: [1.5, 1], X: [30, 20], Y: [31, 20],
};

export const pointAt = (east, north = 0) => ({
  lat: ORIGIN.lat + north * KILOMETRE.lat,
  lon: ORIGIN.lon + east * KILOMETRE.lon,
});

/** By letter, as `{ id, name, lat, lon }`. */
export const STOPS = Object.fromEntries(
  Object.entries(GRID).map(([letter, offset]) => [
    letter,
    { id: `2690000${letter}`, name: `${letter} Street`, ...pointAt(...offset) },
  ]),
);

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const TRIP_DEFAULTS = { line: '7', operator: 'TEST', type: 3, direction: 0, days: '1111111' };

const uniqueBy = (rows, key) => [...new Map(rows.map((row) => [row[key], row])).values()];

/**
 * GTFS tables as rows. A trip's `calls` read "A 09:00, B 09:04 no-pickup, C 09:08 no-setdown";
 * it may also have `id`, `block`, `shape` and the fields of TRIP_DEFAULTS.
 */
export function gtfsTables(tripOverrides, { stops = STOPS } = {}) {
  const trips = tripOverrides.map((trip, index) => ({
    id: `VJ${index}`,
    ...TRIP_DEFAULTS,
    ...trip,
    calls: trip.calls.split(', ').map((call) => call.split(' ')),
  }));
  const routeId = ({ operator, line }) => `${operator}:${line}`;

  return {
    agency: uniqueBy(trips, 'operator').map(({ operator }) => ({
      agency_id: `OP${operator}`,
      agency_name: `${operator} Travel`,
      agency_timezone: 'Europe/London',
      agency_noc: operator,
    })),
    stops: Object.values(stops).map(({ id, name, lat, lon }) => ({
      stop_id: id,
      stop_name: name,
      stop_lat: lat,
      stop_lon: lon,
    })),
    routes: uniqueBy(
      trips.map((trip) => ({
        route_id: routeId(trip),
        agency_id: `OP${trip.operator}`,
        route_short_name: trip.line,
        route_type: trip.type,
      })),
      'route_id',
    ),
    trips: trips.map((trip) => ({
      route_id: routeId(trip),
      service_id: trip.id,
      trip_id: trip.id,
      trip_headsign: stops[trip.calls.at(-1)[0]].name,
      direction_id: trip.direction,
      block_id: trip.block ?? '',
      shape_id: trip.shape ?? '',
    })),
    stop_times: trips.flatMap((trip) =>
      trip.calls.map(([letter, time, rule], sequence) => ({
        trip_id: trip.id,
        arrival_time: `${time}:00`,
        departure_time: `${time}:00`,
        stop_id: stops[letter].id,
        stop_sequence: sequence,
        pickup_type: Number(rule === 'no-pickup'),
        drop_off_type: Number(rule === 'no-setdown'),
      })),
    ),
    calendar: trips.map((trip) => ({
      service_id: trip.id,
      ...Object.fromEntries(WEEKDAYS.map((weekday, index) => [weekday, trip.days[index]])),
      start_date: '20270101',
      end_date: '20271231',
    })),
  };
}

/** Zips tables, each given as rows or as text. */
export const zipTables = (tables) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(tables).map(([name, table]) => [
          `${name}.txt`,
          strToU8(typeof table === 'string' ? table : Papa.unparse(table, { newline: '\n' })),
        ]),
      ),
    ),
  );

export const gtfsZip = (trips, options) => zipTables(gtfsTables(trips, options));
