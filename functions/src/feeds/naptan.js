import { group, median } from 'd3-array';
import { inBritain } from '../geo/coverage.js';
import { gridToLatLon } from '../geo/nationalGrid.js';
import { createLabels } from '../timetable/packs/columns.js';
import { eachCsvRecord } from './csv.js';
import { parsePosition } from './gtfs/fields.js';

// Other types are entrances, taxi ranks and areas, from which nothing departs.
const STOP_TYPES = new Map([
  ['BCT', { kind: 'stop', mode: 'bus' }],
  ['BCS', { kind: 'bay', mode: 'bus' }],
  ['BCQ', { kind: 'bay', mode: 'bus' }],
  ['RLY', { kind: 'station', mode: 'rail' }],
  ['MET', { kind: 'station', mode: 'metro' }],
  ['PLT', { kind: 'platform', mode: 'metro' }],
  ['FER', { kind: 'station', mode: 'ferry' }],
  ['FBT', { kind: 'platform', mode: 'ferry' }],
]);

const COLUMNS = {
  name: 'NaPTAN',
  maxRows: 1_000_000,
  required: ['ATCOCode', 'CommonName', 'StopType'],
  // prettier-ignore
  optional: [
    'Status', 'NaptanCode', 'Indicator', 'Street', 'Bearing', 'LocalityName', 'ParentLocalityName',
    'Latitude', 'Longitude', 'Easting', 'Northing',
  ],
};

function positionOf(latitude, longitude, easting, northing) {
  const given = parsePosition(latitude, longitude);
  if (given && inBritain(given)) return given;
  const converted = gridToLatLon(easting, northing);
  return converted ? parsePosition(converted.lat, converted.lon) : given;
}

const STRAY_DEGREES = 0.2;
const NEIGHBOUR_DEGREES = 0.05;

/** A longitude that has lost its sign mirrors its locality across the meridian. */
function restoreLostSigns(stops) {
  const nearMeridian = stops.filter((stop) => stop.locality && Math.abs(stop.lon) < 2);
  const localities = group(nearMeridian, (stop) => stop.id.slice(0, 3) + stop.locality);
  for (const neighbours of localities.values()) {
    const usual = median(neighbours, (stop) => stop.lon);
    for (const stop of neighbours) {
      const isMirrored = Math.abs(stop.lon + usual) < NEIGHBOUR_DEGREES;
      if (isMirrored && stop.lon - usual > STRAY_DEGREES) stop.lon = -stop.lon;
    }
  }
}

/** The register's stops, bays, stations and platforms. Closed ones have `open` false. */
export async function readNaptan(stream, skipped) {
  const stops = [];
  // Names repeat, and each copy would keep its piece of the file in memory.
  const labels = createLabels();
  const shared = (text) => labels.values[labels.of(text)];
  await eachCsvRecord(stream, { ...COLUMNS, skipped }, (values) => {
    const [id, name, type, status, code, indicator, street, bearing, ...place] = values;
    const [locality, parentLocality, ...coordinates] = place;
    if (!id || !name || !type) return 'it has no code, name or type';
    const { kind, mode } = STOP_TYPES.get(type.toUpperCase()) ?? {};
    if (!kind) return undefined;
    const position = positionOf(...coordinates);
    const open = /^(act|$)/i.test(status);
    if (!position) return open ? `${id} has no position` : undefined;
    stops.push({
      id: id.toUpperCase(),
      name: shared(name),
      kind,
      mode,
      open,
      lat: position.lat,
      lon: position.lon,
      code,
      indicator: shared(indicator),
      street: shared(street),
      bearing,
      locality: shared(locality),
      parentLocality: shared(parentLocality),
    });
    return undefined;
  });
  restoreLostSigns(stops);
  return { stops };
}
