import { agencyRow, calendarRow, shapeRows } from '../formats/gtfs.js';
import { railStations, railwayPath } from '../layout/railLines.js';
import { stopTimeRows } from './trackRuns.js';
import { OPERATOR, trains } from './trains.js';

function stationRows({ id, tiploc, crs, name, lat, lon }) {
  const common = { stop_code: crs, stop_lat: lat, stop_lon: lon };
  const platforms = ['1', '2'].map((platform) => ({
    stop_id: `9100${tiploc}${platform}`,
    stop_name: `${name} Platform ${platform}`,
    ...common,
    location_type: 0,
    parent_station: id,
    platform_code: platform,
  }));
  return [{ stop_id: id, stop_name: name, ...common, location_type: 1 }, ...platforms];
}

/** GTFS tables laid out as in the national rail feed, where a route is an operator. */
export function railwayTables(firstDay) {
  const calendar = calendarRow('1', firstDay);
  const tripId = ({ uid }) => `${uid}_${calendar.start_date}_${calendar.end_date}`;
  const agencyId = `=${OPERATOR.code}`;
  return {
    agency: [agencyRow({ id: agencyId, name: OPERATOR.name })],
    stops: railStations.flatMap(stationRows),
    routes: [
      {
        route_id: OPERATOR.code,
        agency_id: agencyId,
        route_short_name: '',
        route_long_name: OPERATOR.name,
        route_type: 2,
        route_color: '1d4e89',
      },
    ],
    calendar: [calendar],
    trips: trains.map((train) => ({
      route_id: OPERATOR.code,
      service_id: calendar.service_id,
      trip_id: tripId(train),
      trip_headsign: train.calls.at(-1).station.name,
      direction_id: 0,
      shape_id: `railway${train.direction}`,
    })),
    stop_times: trains.flatMap((train) =>
      stopTimeRows(tripId(train), train, ({ tiploc }) => `9100${tiploc}${train.platform}`),
    ),
    shapes: [
      ...shapeRows('railway0', railwayPath),
      ...shapeRows('railway1', railwayPath.toReversed()),
    ],
  };
}
