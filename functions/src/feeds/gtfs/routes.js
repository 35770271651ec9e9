import { parseCount } from './fields.js';

const AGENCIES = {
  name: 'agency.txt',
  maxRows: 100_000,
  required: ['agency_name'],
  optional: ['agency_id', 'agency_noc'],
};
const ROUTES = {
  name: 'routes.txt',
  maxRows: 100_000,
  required: ['route_id', 'route_type'],
  optional: ['agency_id', 'route_short_name', 'route_long_name', 'route_color'],
};

const REPLACEMENT_BUS = 714;
// Cable cars and funiculars, 5 to 7, count as trams.
// prettier-ignore
const BASIC_MODES = {
  0: 'tram', 1: 'metro', 2: 'rail', 3: 'bus', 4: 'ferry', 5: 'tram', 6: 'tram', 7: 'tram',
  11: 'bus', 12: 'metro',
};
// Extended route types go by their hundreds.
// prettier-ignore
const EXTENDED_MODES = {
  1: 'rail', 2: 'coach', 3: 'rail', 4: 'metro', 5: 'metro', 6: 'metro', 7: 'bus', 8: 'bus',
  9: 'tram', 10: 'ferry', 12: 'ferry', 13: 'tram', 14: 'tram',
};

async function readOperators(archive) {
  const operators = new Map();
  await archive.read(AGENCIES, ([operatorName, id, nationalCode]) => {
    // The rail feed writes its two-letter codes as =GW.
    const operatorCode = (nationalCode || id.replace(/^=/, '') || operatorName).toUpperCase();
    operators.set(id, { operatorCode, operatorName });
  });
  // A feed with one agency need not name it on its routes.
  if (operators.size === 1) operators.set('', [...operators.values()][0]);
  return operators;
}

/** The feed's routes, and `indexOf(id)`. */
export async function readRoutes(archive) {
  const operators = await readOperators(archive);
  const list = [];
  const indexes = new Map();

  await archive.read(ROUTES, ([feedId, typeText, agencyId, shortName, longName, colour]) => {
    const type = parseCount(typeText);
    const mode = BASIC_MODES[type] ?? EXTENDED_MODES[Math.floor(type / 100)];
    if (!mode) return `route_type "${typeText}" is not public transport by land or water`;
    if (!operators.has(agencyId)) return `agency ${agencyId} is not in agency.txt`;
    if (indexes.has(feedId)) return `route ${feedId} is listed twice`;
    const [, hex] = /^#?([\da-f]{6})$/i.exec(colour) ?? [];
    indexes.set(feedId, list.length);
    list.push({
      ...operators.get(agencyId),
      feedId,
      shortName,
      longName,
      mode,
      replacement: type === REPLACEMENT_BUS || undefined,
      colour: hex && `#${hex.toUpperCase()}`,
    });
    return undefined;
  });

  return { list, indexOf: (id) => indexes.get(id) };
}
