import { lineKey } from './ids.js';

const BADGE_LENGTH = 12;

// Operators whose full names are too long for a badge, by their two-letter codes.
// prettier-ignore
const BRANDS = new Map(Object.entries({
  AW: 'TfW', CH: 'Chiltern', CS: 'Sleeper', EM: 'EMR', GC: 'GC', GN: 'GN', GR: 'LNER', GW: 'GWR',
  GX: 'Gatwick Exp', HX: 'Heathrow Exp', LD: 'Lumo', LE: 'Anglia', LF: 'Lumo', LM: 'West Mids',
  LO: 'Overground', LT: 'Tube', NT: 'Northern', QC: 'CalMac', SW: 'SWR', TP: 'TPE', TW: 'Metro',
  VT: 'Avanti', XR: 'Elizabeth', ZZ: 'Link',
}));

/** A train operator's name, short enough for a badge. */
export function railBrand(operatorCode, operatorName = operatorCode) {
  if (BRANDS.has(operatorCode)) return BRANDS.get(operatorCode);
  return operatorName.length <= BADGE_LENGTH ? operatorName : operatorName.replace(/[^A-Z]/g, '');
}

// These run several lines or brands that riders know by name, such as the Windrush line.
const RUNS_NAMED_LINES = new Set(['LM', 'LO', 'LT', 'TW']);

function badgeOf({ operatorCode, operatorName, shortName }) {
  // The older layout's short names are codes, such as GR:LDS->KGX:2.
  const isLineName = RUNS_NAMED_LINES.has(operatorCode) && /^[A-Za-z &]+$/.test(shortName);
  return isLineName ? railBrand(undefined, shortName) : railBrand(operatorCode, operatorName);
}

/** The rail feed has no lines, so one operator's trips between two stations make one. */
export function railLineOf(feedRoute, stops) {
  const { operatorCode, mode, replacement } = feedRoute;
  const directionId = Number(stops[0].id > stops.at(-1).id);
  const [from, to] = directionId === 0 ? [stops[0], stops.at(-1)] : [stops.at(-1), stops[0]];
  const ends = from === to ? `${from.name} circular` : `${from.name} – ${to.name}`;
  const kind = mode === 'rail' ? mode : `rail-${replacement ? 'replacement' : mode}`;
  return {
    line: lineKey([operatorCode, from.code ?? from.id, to.code ?? to.id], kind),
    directionId,
    shortName: badgeOf(feedRoute),
    longName: replacement ? `${ends} replacement bus` : ends,
  };
}
