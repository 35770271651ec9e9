// TfL's lines, and what it calls them.
import { LRUCache } from 'lru-cache';
import { isOnNetwork, isRailStation } from '../../timetable/stopKinds.js';

// As far as the Overground and the Elizabeth line reach.
const TFL_RAIL_BOX = { west: -1, east: 0.35, south: 51.35, north: 51.72 };

// prettier-ignore
const COLOURS = {
  bakerloo: '#B36305', central: '#E32017', circle: '#FFD300', district: '#00782A',
  'hammersmith-city': '#F3A9BB', jubilee: '#A0A5A9', metropolitan: '#9B0056', northern: '#000000',
  piccadilly: '#003688', victoria: '#0098D4', 'waterloo-city': '#95CDBA', dlr: '#00A4A7',
  tram: '#84B817',
};

export const ELIZABETH_LINE = { lineId: 'elizabeth', lineName: 'Elizabeth line', mode: 'rail' };
// The rail timetable may not tell the Overground's six lines apart.
const OVERGROUND = 'overground';
const RAIL_LINES = { XR: ELIZABETH_LINE.lineId, LO: OVERGROUND };

export function mayHaveTflTrains({ id, lat, lon }) {
  const { west, east, south, north } = TFL_RAIL_BOX;
  return isRailStation(id) && lon > west && lon < east && lat > south && lat < north;
}

/** The line of a timetabled route, call or trip that serves `stopId`, as `lineOf` a prediction. */
export function timetabledLine({ routeShortName, shortName, operatorCode }, stopId) {
  if (isRailStation(stopId)) return RAIL_LINES[operatorCode];
  if (isOnNetwork(stopId, 'dlr')) return 'dlr';
  if (isOnNetwork(stopId, 'tram')) return 'tram';
  return (routeShortName ?? shortName)
    .toLowerCase()
    .replace(/ (and|line)\b/g, '')
    .replace(/[^a-z0-9]+/g, '-');
}

export const linesAt = (stop, routes) => [
  ...new Set(routes.map((one) => timetabledLine(one, stop.id))),
];

export const lineOf = ({ lineId, mode }) =>
  mode === 'rail' && lineId !== ELIZABETH_LINE.lineId ? OVERGROUND : lineId;

export const isKnownLine = (lineId) => Object.hasOwn(COLOURS, lineId);

/** The bus timetable, which also holds the Tube, gives no colours. */
export const colourOf = (lineId) => (isKnownLine(lineId) ? COLOURS[lineId] : undefined);

export const untimetabledRouteId = (lineId) => `tfl-${lineId}`;

/** A row's or trip's route fields for a prediction, from the stop's timetabled `routes` if it can. */
export function routeOf(prediction, routes) {
  const { lineId, lineName, mode, stopId, headsign } = prediction;
  const route = routes.find((one) => timetabledLine(one, stopId) === lineId);
  return {
    routeId: route?.id ?? untimetabledRouteId(lineId),
    routeShortName: route?.shortName ?? lineName,
    mode,
    colour: route?.colour ?? colourOf(lineId),
    operatorName: route?.operatorName ?? 'Transport for London',
    operatorCode: route?.operatorCode,
    headsign,
    directionId: Number(prediction.bound === 'inbound'),
  };
}

// A board compares a few names hundreds of times.
const nameKeys = new LRUCache({
  max: 5000,
  memoMethod: (name) =>
    name
      .toLowerCase()
      .replaceAll('&', 'and')
      .replace(/\(.*?\)|[^a-z0-9]/g, ''),
});

/** A name reduced so that TfL's signs and the timetable agree on it. */
export const nameKey = (name = '') => nameKeys.memo(name);
