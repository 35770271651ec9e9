import { group } from 'd3-array';
import { createShapeFitter } from '../../timetable/shapeFitter.js';
import { MICRODEGREES, parseCount, parsePosition } from './fields.js';
import { createRowGroups } from './rowGroups.js';

const SHAPES = {
  name: 'shapes.txt',
  maxRows: 80_000_000,
  required: ['shape_id', 'shape_pt_sequence', 'shape_pt_lat', 'shape_pt_lon'],
};
const MAX_POINTS = 50_000;

/** Gives each pattern whose shape suits its stops a `shape`. */
export async function addShapes(archive, { patterns, shapeIds, stops }) {
  if (shapeIds.values.length === 1) return;
  const rows = createRowGroups(shapeIds.values.length, 3);
  let lastId;
  let shape;

  await archive.read(SHAPES, ([id, place, latitude, longitude]) => {
    if (id !== lastId) shape = shapeIds.find((lastId = id));
    if (!shape) return undefined;
    const sequence = parseCount(place);
    const point = parsePosition(latitude, longitude);
    if (sequence === undefined || !point) return 'it has no sequence number or position';
    rows.add(shape, [
      sequence,
      Math.round(point.lat * MICRODEGREES),
      Math.round(point.lon * MICRODEGREES),
    ]);
    return undefined;
  });

  for (const [shapeId, users] of group(patterns, (pattern) => pattern.shapeId)) {
    const points = rows.map(shapeId, (field) => ({
      lat: field(1) / MICRODEGREES,
      lon: field(2) / MICRODEGREES,
    }));
    if (points.length < 2 || points.length > MAX_POINTS) continue;
    const fit = createShapeFitter(points);
    for (const pattern of users) pattern.shape = fit(pattern.stops.map((stop) => stops[stop]));
  }
}
