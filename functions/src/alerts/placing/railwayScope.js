import { cross } from 'd3-array';
import { createRailNetwork } from './railNetwork.js';
import { readRailProse } from './railProse.js';
import { idsOf, stopIdsOf } from './reach.js';
import { createStationNames } from './stationNames.js';

const WHOLE_NETWORK = /\b(?:all|across|network|entire|whole)\b/i;
const WHOLE_COUNTRY = /national rail network|great britain|nationwide|the country/i;
const MAX_PAIRS = 200;

const routeIdsOf = (runs) => [...new Set(runs.map(({ routeId }) => routeId))];
const codesOf = (operators) => [...new Set(operators.map(({ code }) => code))];

/** Incidents name no station codes, so they are placed by their operators and station names. */
export function createRailwayPlacer(atlas) {
  const network = createRailNetwork(atlas);
  const names = createStationNames(network.stations);

  /** A text's stations as ids: those that its operators serve, or that a headline spells out. */
  function read(text, allOperators, { isHeadline } = {}) {
    const { operators, clauses } = readRailProse(text, names, allOperators);
    const codes = codesOf(operators.length > 0 ? operators : allOperators);
    const isMeant = ({ id, name }) =>
      network.mayServe(id, codes) || (isHeadline && names.isUnmistakable(name, text));
    const served = (places) => idsOf(places.flatMap(({ stations }) => stations).filter(isMeant));
    const all = (...roles) => clauses.flatMap((clause) => roles.flatMap((role) => clause[role]));
    const certain = (places) => served(places.filter(({ isTown }) => !isTown));
    return {
      codes,
      named: certain(all('from', 'to', 'through', 'alone')),
      hubs: served(all('through')).concat(certain(all('alone'))),
      pairs: clauses
        .flatMap((clause) =>
          cross(served(clause.from), served(clause.to), (from, to) => ({
            from,
            to,
            via: served(clause.via),
          })),
        )
        .slice(0, MAX_PAIRS),
      namesPlaces: all('from', 'through').length > 0 || all('alone').some(({ isTown }) => !isTown),
    };
  }

  /** Where the trouble is, with the trains that call at it or run over it. */
  function siteOf({ codes, named, hubs, pairs }) {
    const stretches = pairs.map((pair) => network.stretch(pair, codes));
    const runsOver = (stretch) =>
      [...new Set(stretch.flatMap((id) => network.runsCallingAt(id, codes)))].filter(
        (run) => run.stopIds.filter((id) => stretch.includes(id)).length > 1,
      );
    const onStretch = new Set(stretches.flat());
    const points = named.filter((id) => hubs.includes(id) || !onStretch.has(id));
    return {
      stopIds: [...new Set([...named, ...onStretch])],
      runs: [
        ...stretches.flatMap(runsOver),
        ...points.flatMap((id) => network.runsCallingAt(id, codes)),
      ],
    };
  }

  /** The trains that one paragraph of "routes affected" describes. */
  function runsDescribed(text, operators, site) {
    const { codes, named, hubs, pairs, namesPlaces } = read(text, operators);
    if (namesPlaces) {
      // "Services to / from Leeds" reaches along their routes. "Leeds station" does not.
      const isOfServices = /\b(?:to|from|via|through)\b/i.test(text);
      return [
        { stopIds: named },
        ...pairs.flatMap((pair) => network.runsLinking(pair, codes)),
        ...(isOfServices ? hubs.flatMap((id) => network.runsCallingAt(id, codes)) : []),
      ];
    }
    if (site.namesPlaces && !WHOLE_NETWORK.test(text)) return [];
    if (codes.length === 0 && WHOLE_COUNTRY.test(text)) return { stopIds: idsOf(network.stations) };
    return codes.flatMap(atlas.routesOf).map(({ id, stopIds }) => ({ routeId: id, stopIds }));
  }

  return function placeRailwayScope({ operators, headline, routes, planned }) {
    const headlineReading = read(headline, operators, { isHeadline: true });
    const site = siteOf(headlineReading);
    const runs = routes
      .split(/\n+/)
      .flatMap((paragraph) => runsDescribed(paragraph, operators, headlineReading));
    const servicesOf = (affected) =>
      operators.length === 0
        ? undefined
        : { routeIds: routeIdsOf(affected).filter(Boolean), operatorCodes: codesOf(operators) };
    const lines = operators.map((operator) => ({
      name: operator.name,
      mode: 'rail',
      colour: codesOf([operator]).flatMap(atlas.routesOf)[0]?.colour,
    }));
    return [
      { stopIds: site.stopIds, services: servicesOf(site.runs), lines, namesStops: true },
      // Works far down the line matter to a station's own riders, but not to all of its town.
      {
        stopIds: stopIdsOf(runs),
        services: servicesOf(runs),
        remote: planned && headlineReading.namesPlaces,
      },
    ];
  };
}
