import { inBritain } from '../geo/coverage.js';
import { codeAt, lineOf } from './siri.js';
import { areaOfPlace } from './siriSxAreas.js';
import { elementsAt, textAt } from './xml.js';

const MODES = new Map([
  ['BUS', 'bus'],
  ['COACH', 'coach'],
  ['TRAM', 'tram'],
  ['RAIL', 'rail'],
  ['METRO', 'metro'],
  ['UNDERGROUND', 'metro'],
  ['FERRY', 'ferry'],
  ['FERRYSERVICE', 'ferry'],
]);

const operatorsAt = (element, ...names) =>
  elementsAt(element, ...names, 'AffectedOperator').map((operator) => ({
    code: codeAt(operator, 'OperatorRef'),
    name: textAt(operator, 'OperatorName'),
  }));

function readStop(element) {
  const id = codeAt(element, 'StopPointRef') ?? codeAt(element, 'StopPlaceRef');
  const position = {
    lat: Number(textAt(element, 'Location', 'Latitude')),
    lon: Number(textAt(element, 'Location', 'Longitude')),
  };
  return { id, name: textAt(element, 'StopPointName'), ...(inBritain(position) && position) };
}

function readLine(element, sharedOperators) {
  const own = operatorsAt(element);
  return {
    name: lineOf(element)?.replaceAll('_', ' '),
    operatorCodes: (own.length > 0 ? own : sharedOperators).flatMap(({ code }) => code ?? []),
  };
}

/** Dropping the only line or stop of a list would widen the scope to every line or stop. */
function usable(items, isUsable, what) {
  const kept = items.filter(isUsable);
  if (items.length > 0 && kept.length === 0) throw new Error(`its ${what} cannot be identified`);
  return kept;
}

function readScope(affects, network) {
  const operators = [...operatorsAt(affects, 'Operators'), ...operatorsAt(network)];
  const lines = elementsAt(network, 'AffectedLine').map((line) => readLine(line, operators));
  const stops = [
    ...elementsAt(affects, 'StopPoints', 'AffectedStopPoint'),
    ...elementsAt(affects, 'StopPlaces', 'AffectedStopPlace'),
  ].map(readStop);
  const places = elementsAt(affects, 'Places', 'AffectedPlace');
  const saysAll =
    elementsAt(network, 'AllLines').length > 0 ||
    elementsAt(affects, 'Operators', 'AllOperators').length > 0;
  if (!saysAll && [operators, lines, stops, places].every((list) => list.length === 0)) return [];

  return {
    kind: 'named',
    mode: MODES.get(codeAt(network, 'VehicleMode')) ?? 'bus',
    operators: usable(operators, ({ code }) => code, 'operators'),
    lines: usable(lines, ({ name }) => name, 'lines'),
    stops: usable(stops, ({ id }) => id, 'stops'),
    areas: [
      ...places.map((place) => areaOfPlace(textAt(place, 'PlaceRef'))),
      codeAt(network, 'NetworkRef')?.match(/^AA(\d{3})$/)?.[1],
    ].filter(Boolean),
  };
}

/** What an `Affects` element names, as one scope for each network. An empty list means "all". */
export function readScopes(affects) {
  const networks = elementsAt(affects, 'Networks', 'AffectedNetwork');
  if (networks.length === 0) networks.push({ children: [] });
  return networks.flatMap((network) => readScope(affects, network));
}
