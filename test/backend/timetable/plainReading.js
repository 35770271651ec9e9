// A slow and obvious reading of GTFS that shares no code with the importer.
import { group } from 'd3-array';
import { strFromU8, unzipSync } from 'fflate';
import { DateTime } from 'luxon';
import Papa from 'papaparse';

const secondsOf = (time) => time.split(':').reduce((total, part) => total * 60 + Number(part), 0);

/** The departures of these service dates, as `{ stopId, instant, headsign }`. */
export function plainDepartures(zip, dates) {
  const files = unzipSync(zip);
  const table = (name) =>
    Papa.parse(strFromU8(files[`${name}.txt`] ?? new Uint8Array()), {
      header: true,
      skipEmptyLines: true,
    }).data;
  const byId = (name, key) => new Map(table(name).map((row) => [row[key], row]));
  const [routes, stops, calendars] = [
    byId('routes', 'route_id'),
    byId('stops', 'stop_id'),
    byId('calendar', 'service_id'),
  ];
  const exceptions = new Map(
    table('calendar_dates').map((row) => [`${row.service_id} ${row.date}`, row.exception_type]),
  );
  const callsByTrip = group(table('stop_times'), (row) => row.trip_id);
  const trips = table('trips');

  function runs(service, noon) {
    const date = noon.toFormat('yyyyMMdd');
    const exception = exceptions.get(`${service} ${date}`);
    if (exception) return exception === '1';
    const calendar = calendars.get(service);
    return (
      calendar?.[noon.weekdayLong.toLowerCase()] === '1' &&
      calendar.start_date <= date &&
      date <= calendar.end_date
    );
  }

  const departures = [];
  for (const date of dates) {
    const noon = DateTime.fromISO(`${date}T12:00`, { zone: 'Europe/London', locale: 'en' });
    const seen = new Set();
    for (const trip of trips.filter((row) => runs(row.service_id, noon))) {
      const calls = callsByTrip.get(trip.trip_id).sort((a, b) => a.stop_sequence - b.stop_sequence);
      const route = routes.get(trip.route_id);
      const journey = [
        route.agency_id,
        route.route_short_name,
        calls.map((call) => call.stop_id + call.departure_time),
      ].join();
      if (seen.has(journey)) continue;
      seen.add(journey);
      for (const call of calls.slice(0, -1).filter((row) => row.pickup_type !== '1')) {
        const instant = noon.toSeconds() - 12 * 3600 + secondsOf(call.departure_time);
        const stopId = call.stop_id.startsWith('9100')
          ? stops.get(call.stop_id).parent_station
          : call.stop_id.toUpperCase();
        departures.push({ stopId, instant, headsign: call.stop_headsign || trip.trip_headsign });
      }
    }
  }
  return departures;
}
