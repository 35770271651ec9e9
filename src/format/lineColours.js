import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const WHITE = '#FFFFFF';
const BLACK = '#000000';

// Neighbours differ in hue, so that lines 1, 2 and 3 at one stop never look alike.
const PALETTE = [
  '#1D5FBF',
  '#B8326B',
  '#0B7A75',
  '#6B46C1',
  '#B45309',
  '#27477A',
  '#4D7C0F',
  '#9C2FA0',
  '#0E7490',
  '#8C3B2E',
  '#4F46E5',
  '#166534',
  '#7A5C12',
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
