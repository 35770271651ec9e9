import { colours } from '../../config/theme';
import { PIN_PIXELS_A_POINT } from './pinImages';

// From the bottom up. Android restores sources in no fixed order after a change of style, so each
// group of layers is tied to an invisible shelf in the style.
const SHELVES = ['lines', 'ahead', 'pins', 'rider', 'selected'];
const shelfId = (name) => `${name}-shelf`;
const onShelf = (name, layers) => layers.map((layer) => ({ ...layer, beforeId: shelfId(name) }));

export function withShelves(style) {
  const shelves = SHELVES.map((name) => ({
    id: shelfId(name),
    type: 'background',
    layout: { visibility: 'none' },
  }));
  return { ...style, layers: [...style.layers, ...shelves] };
}

const ROUNDED = { 'line-cap': 'round', 'line-join': 'round' };
const LINE_WIDTH = 5;
const IS_DOTTED = ['==', ['get', 'kind'], 'dotted'];

const line = (id, paint, filter) => ({
  id,
  type: 'line',
  layout: ROUNDED,
  paint,
  ...(filter && { filter }),
});
const circle = (id, paint, filter) => ({ id, type: 'circle', paint, ...(filter && { filter }) });
const ringed = (colour, width) => ({ 'circle-stroke-color': colour, 'circle-stroke-width': width });
const LINE_PAINT = { 'line-color': ['get', 'colour'], 'line-width': LINE_WIDTH };

export const LINE_LAYERS = onShelf('lines', [
  line('line-casing', { 'line-color': ['get', 'casing'], 'line-width': LINE_WIDTH + 3 }, [
    '!',
    IS_DOTTED,
  ]),
  line('line', LINE_PAINT, ['!', IS_DOTTED]),
  line('line-dots', { ...LINE_PAINT, 'line-dasharray': [0.01, 1.8] }, IS_DOTTED),
]);

export const aheadLayers = (id) => onShelf('ahead', [line(id, LINE_PAINT)]);

// Pins shrink as the map zooms out, so that 200 of them stay apart.
const pinSize = (share) => [
  'interpolate',
  ['linear'],
  ['zoom'],
  11,
  ['*', ['get', 'farRadius'], share],
  15,
  ['*', ['get', 'radius'], share],
];

const pinLayers = (id, filter) => [
  circle(
    id,
    {
      'circle-radius': pinSize(1),
      'circle-color': ['get', 'fill'],
      ...ringed(['get', 'ring'], pinSize(0.36)),
    },
    filter,
  ),
  circle(
    `${id}-centre`,
    { 'circle-radius': pinSize(0.42), 'circle-color': ['get', 'centre'] },
    filter,
  ),
];

// Close up, a picture of the stop's mode takes the place of its dot.
const PIN_PICTURES = {
  id: 'pin-picture',
  type: 'symbol',
  minzoom: 13,
  filter: ['has', 'image'],
  layout: {
    'icon-image': ['get', 'image'],
    'icon-size': [
      'interpolate',
      ['linear'],
      ['zoom'],
      13,
      0.62 / PIN_PIXELS_A_POINT,
      16,
      1.1 / PIN_PIXELS_A_POINT,
    ],
    'icon-allow-overlap': true,
    'symbol-sort-key': ['get', 'radius'],
  },
};

// Riders stand at their own stop, so it is drawn over their dot.
export const PIN_LAYERS = [
  ...onShelf('pins', [
    ...pinLayers('pin', ['!', PIN_PICTURES.filter]),
    ...pinLayers('far-pin', PIN_PICTURES.filter).map((layer) => ({
      ...layer,
      maxzoom: PIN_PICTURES.minzoom,
    })),
    PIN_PICTURES,
  ]),
  ...onShelf('selected', pinLayers('selected-pin', ['has', 'selected'])),
];

export const RIDER_LAYERS = onShelf('rider', [
  circle('rider-halo', {
    'circle-radius': 20,
    'circle-color': colours.action,
    'circle-opacity': 0.16,
  }),
  circle('rider', {
    'circle-radius': 7,
    'circle-color': colours.action,
    ...ringed(colours.surface, 3),
  }),
]);
