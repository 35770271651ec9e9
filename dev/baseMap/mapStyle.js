const LAND = '#EDF1E9';
const BUILT_UP = '#EFEEEA';
const GREEN = '#D3E8CD';
const WATER = '#B9D9EC';

/** A width in pixels at zoom 14, which grows nearly as the ground does. */
const width = (pixels) => [
  'interpolate',
  ['exponential', 1.5],
  ['zoom'],
  ...[10, pixels / 6, 14, pixels, 18, pixels * 6],
];

const layer = (id, type, kind, rest) => ({
  id,
  type,
  source: 'ground',
  filter: ['==', ['get', 'kind'], kind],
  ...rest,
});

const fill = (kind, colour) => layer(kind, 'fill', kind, { paint: { 'fill-color': colour } });

const stroke = (id, kind, colour, pixels, paint) =>
  layer(id, 'line', kind, {
    layout: { 'line-cap': paint ? 'butt' : 'round', 'line-join': 'round' },
    paint: { 'line-color': colour, 'line-width': width(pixels), ...paint },
  });

const label = (kind, colour, zooms, layout) =>
  layer(`${kind}-name`, 'symbol', kind, {
    minzoom: zooms[0],
    maxzoom: zooms[1] ?? 24,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['Outfit_500Medium'],
      'text-size': 11,
      ...layout,
    },
    paint: { 'text-color': colour, 'text-halo-color': '#FFFFFFD0', 'text-halo-width': 1.2 },
  });

const ALONG_LINE = { 'symbol-placement': 'line', 'symbol-spacing': 320 };

const layers = [
  { id: 'land', type: 'background', paint: { 'background-color': LAND } },
  { id: 'sea', type: 'background', maxzoom: 8, paint: { 'background-color': WATER } },
  { ...fill('country', LAND), maxzoom: 8 },
  fill('built-up', BUILT_UP),
  fill('shops', '#F7EEDF'),
  fill('campus', '#EAE6F0'),
  fill('park', GREEN),
  stroke('river-bank', 'river', GREEN, 38),
  stroke('river', 'river', WATER, 14),
  fill('pond', WATER),
  stroke('side-street-edge', 'side-street', '#E0E0DD', 5),
  stroke('main-street-edge', 'main-street', '#D2D5DA', 9.5),
  stroke('side-street', 'side-street', '#FFFFFF', 3.5),
  stroke('main-street', 'main-street', '#FFFFFF', 7.5),
  stroke('metro', 'metro', '#C5CBE3', 1.5, { 'line-dasharray': [2, 2] }),
  stroke('railway', 'railway', '#B4BAC4', 3),
  stroke('railway-sleepers', 'railway', '#FFFFFF', 1.4, { 'line-dasharray': [5, 5] }),
  label('side-street', '#7A8494', [14.6], { ...ALONG_LINE, 'text-size': 10 }),
  label('stop', '#5E6C84', [12.6], {
    'text-anchor': 'left',
    'text-justify': 'left',
    'text-offset': [1.4, 0],
    'text-max-width': 7,
    'text-padding': 14,
  }),
  label('river', '#4B7FA0', [12], { ...ALONG_LINE, 'text-letter-spacing': 0.08 }),
  label('landmark', '#557A52', [12.6], { 'text-max-width': 6 }),
  label('main-street', '#5E6C84', [12.6], ALONG_LINE),
  label('district', '#6B778C', [0, 12.6], {
    'text-size': 12,
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.12,
  }),
];

/** A pale MapLibre style over the GeoJSON at `url`, whose features come from features.js. */
export const mapStyle = (url) => ({
  version: 8,
  sources: { ground: { type: 'geojson', data: url } },
  layers,
});
