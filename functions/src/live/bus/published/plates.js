// TfL predicts London's buses by number plate but gives no positions; these are theirs.
import { MARKER_SECONDS } from '../limits.js';

const LONDON = { south: 51.2, north: 51.8, west: -0.7, east: 0.4 };
const PLATE = /^(?=.*[A-Z])(?=.*\d)[A-Z\d]{5,7}$/;

export const tidyPlate = (plate) => plate.replace(/[\s_]/g, '').toUpperCase();

const inLondon = ({ lat, lon }) =>
  lat > LONDON.south && lat < LONDON.north && lon > LONDON.west && lon < LONDON.east;

/** Keeps `plates` at the newest recent position of each bus, whether or not it matched a trip. */
export function notePlates(plates, reports, now) {
  for (const report of reports) {
    if (!report.vehicle || !inLondon(report)) continue;
    const plate = tidyPlate(report.vehicle);
    if (!PLATE.test(plate) || plates.get(plate)?.timestamp >= report.at) continue;
    const { lat, lon, bearing, at } = report;
    plates.set(plate, { lat, lon, bearing, timestamp: at });
  }
  for (const [plate, { timestamp }] of plates) {
    if (now - timestamp > MARKER_SECONDS) plates.delete(plate);
  }
}
