import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const WHITE = '#FFFFFF';
const BLACK = '#000000';

// Neighbours differ in hue, so that lines 1, 2 and 3 at one stop never look alike.
const PALETTE = [
  '#6D3FD6',
  '#C2410C',
  '#27477A',
  '#4D7C0F',
  '#A21CAF',
  '#0E7490',
  '#9F1239',
  '#4F46E5',
  '#047857',
  '#86408F',
  '#1D5FBF',
  '#C2255C',
  '#0B7A75',
];

function paletteColour(name) {
  const index = [...name.toUpperCase()].reduce(
    (sum, letter) => (sum * 10 + letter.codePointAt(0)) % PALETTE.length,
    0,
  );
  return PALETTE[index];
}

// One of black and white always reaches a contrast of 4.5, whatever the fill.
export function lineColours({ name, mode, colour }) {
  const fill = colour ?? paletteColour(name || mode);
  return { fill, text: colord(WHITE).isReadable(fill) ? WHITE : BLACK };
}

// Departures, trips and legs name their line `routeShortName`, and routes `shortName`.
export function lineOf({ routeShortName, shortName, mode, colour }) {
  return { name: routeShortName ?? shortName, mode, colour };
}
