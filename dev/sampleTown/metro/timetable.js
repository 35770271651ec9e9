import { agencyRow, calendarRow, shapeRows } from '../formats/gtfs.js';
import { metroPath, metroStations } from '../layout/railLines.js';
import { stopTimeRows } from '../railway/trackRuns.js';
import { metroLines } from './lines.js';

const AGENCY = { id: 'OP3', name: 'Wendbury Metro', code: 'WMET' };

/** GTFS tables to go in the bus feed, which is where the Tube's timetable comes. */
export function metroTables(firstDay) {
  const runs = metroLines.flatMap((line) =>
    line.runs.map((run) => ({ ...run, line, id: `VJ${line.id}${run.direction}-${run.number}` })),
  );
  return {
    agency: [agencyRow(AGENCY)],
    stops: metroStations.flatMap(({ platformIds, name, lat, lon }) =>
      platformIds.map((id) => ({ stop_id: id, stop_name: name, stop_lat: lat, stop_lon: lon })),
    ),
    routes: metroLines.map(({ id, name, colour }) => ({
      route_id: id,
      agency_id: AGENCY.id,
      route_short_name: name,
      route_type: 1,
      route_color: colour,
    })),
    calendar: [calendarRow('metro', firstDay)],
    trips: runs.map(({ id, line, calls, direction }) => ({
      route_id: line.id,
      service_id: 'metro',
      trip_id: id,
      trip_headsign: calls.at(-1).station.name,
      direction_id: direction,
      shape_id: calls.length === metroStations.length ? `metro${direction}` : '',
    })),
    stop_times: runs.flatMap((run) =>
      stopTimeRows(run.id, run, ({ platformIds }) => platformIds[run.direction]),
    ),
    shapes: [...shapeRows('metro0', metroPath), ...shapeRows('metro1', metroPath.toReversed())],
  };
}
