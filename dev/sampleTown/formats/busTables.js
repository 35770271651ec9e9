import { lines, operators, patterns } from '../buses/lines.js';
import { services, trips } from '../buses/timetable.js';
import { busStops } from '../layout/busStops.js';
import { agencyRow, calendarRow, gtfsTime, shapeRows } from './gtfs.js';

const BUS = 3;
const STOPS_BETWEEN_TIMING_POINTS = 4;

function stopTimesOf({ id, start, pattern: { calls } }) {
  return calls.map(({ stop, offset }, index) => {
    const time = gtfsTime(start + offset);
    return {
      trip_id: id,
      arrival_time: time,
      departure_time: time,
      stop_id: stop.id,
      stop_sequence: index,
      pickup_type: Number(index === calls.length - 1),
      drop_off_type: Number(index === 0),
      timepoint: Number(index % STOPS_BETWEEN_TIMING_POINTS === 0),
    };
  });
}

/** The bus timetable as GTFS tables, in force from `firstDay`. */
export const busTables = (firstDay) => ({
  agency: operators.map(agencyRow),
  stops: busStops.map(({ id, code, name, lat, lon }) => ({
    stop_id: id,
    stop_code: code,
    stop_name: name,
    stop_lat: lat,
    stop_lon: lon,
  })),
  routes: lines.map(({ id, operator, name }) => ({
    route_id: id,
    agency_id: operator.id,
    route_short_name: name,
    route_long_name: '',
    route_type: BUS,
  })),
  calendar: services.map(({ id, days }) => calendarRow(id, firstDay, days)),
  trips: trips.map(({ id, pattern, service, block }) => ({
    route_id: pattern.line.id,
    service_id: service.id,
    trip_id: id,
    trip_headsign: pattern.headsign,
    direction_id: pattern.directionId,
    block_id: block,
    shape_id: pattern.id,
  })),
  stop_times: trips.flatMap(stopTimesOf),
  shapes: patterns.flatMap(({ id, shape }) => shapeRows(id, shape)),
});
