// What a dev base map is drawn from. A feature's `kind` picks its layers in mapStyle.js.
const feature = (type, kind, coordinates, name) => ({
  type: 'Feature',
  properties: { kind, name },
  geometry: { type, coordinates },
});

export const mapPoint = (kind, { lat, lon }, name) => feature('Point', kind, [lon, lat], name);
export const mapLine = (kind, points, name) => feature('LineString', kind, points, name);
export const mapArea = (kind, outline) => feature('Polygon', kind, [outline]);
