import { dayToDate, LONDON } from '../../../functions/src/time/london.js';

const DAYS_PUBLISHED = 90;
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

const gtfsDate = (day) => dayToDate(day).replaceAll('-', '');

/** Seconds of a service day as HH:MM:SS, which may pass 24 hours. */
export const gtfsTime = (seconds) =>
  [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');

export const agencyRow = ({ id, name, code }) => ({
  agency_id: id,
  agency_name: name,
  agency_url: 'https://example.org',
  agency_timezone: LONDON,
  agency_noc: code,
});

/** `days` are seven flags from Monday. */
export const calendarRow = (id, firstDay, days = WEEKDAYS.map(() => 1)) => ({
  service_id: id,
  ...Object.fromEntries(WEEKDAYS.map((weekday, index) => [weekday, days[index]])),
  start_date: gtfsDate(firstDay),
  end_date: gtfsDate(firstDay + DAYS_PUBLISHED),
});

export const shapeRows = (id, points) =>
  points.map(([lon, lat], index) => ({
    shape_id: id,
    shape_pt_lat: lat.toFixed(6),
    shape_pt_lon: lon.toFixed(6),
    shape_pt_sequence: index,
  }));
