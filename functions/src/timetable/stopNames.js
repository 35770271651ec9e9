// prettier-ignore
const COMPASS = {
  n: 'North', ne: 'North-east', e: 'East', se: 'South-east',
  s: 'South', sw: 'South-west', w: 'West', nw: 'North-west',
};
// prettier-ignore
const ABBREVIATIONS = new Map([
  ['opp', 'opposite'], ['op', 'opposite'], ['adj', 'adjacent'], ['nr', 'near'], ['n/r', 'near'],
  ['o/s', 'outside'], ['o\\s', 'outside'], ['os', 'outside'], ['cnr', 'corner'],
  ['jcn', 'junction'], ['jct', 'junction'], ['junct', 'junction'], ['h&r', 'hail and ride'],
]);

const HEADING = /^(?:(?:stop )?-*> ?([nsew]{1,2})\d?|([nsew]{1,2})[ -]*(?:bound|bnd))$/;
const LABELLED = /^(stop|stand|bay|stance|platform|gate|berth) ?-? ?\b([a-z]{0,2}\d{0,3}[a-z]?)$/;
const BARE_LABEL = /^(?:[a-z]|[a-z]{1,2}\d{1,2}|\d{1,2}[a-z]?)$/;
const SAYS_NOTHING = /^(?:[^a-z\d]*|at|by|in|on|stop|stand|stances?|bay|del|n\/a|none|\d{4,})\.?$/;
const STAND = /^(?:Stand|Bay|Stance|Platform|Gate|Berth) (\w+)$/;

const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const singleSpaced = (text) => text.replace(/\s{2,}|[^\S ]/g, ' ');

/** Text in capitals throughout, as some councils and the railway write it, gets ordinary case. */
export const unshouted = (text) =>
  /[a-z]/.test(text) || !/[A-Z]{4}/.test(text)
    ? text
    : text.replace(/[A-Z][A-Z'’]+/g, (word) => capitalise(word.toLowerCase()));

/** North-eastbound for NE. */
export const headingName = (compassPoint) => `${COMPASS[compassPoint.toLowerCase()]}bound`;

/** NaPTAN's thousands of spellings as a few forms: Opposite, Northbound, Stop K, Stand 3. */
export function tidyIndicator(text) {
  const given = singleSpaced(text.trim());
  const lower = given.toLowerCase();
  if (SAYS_NOTHING.test(lower)) return undefined;

  const compact = lower.replace(/\b(north|south)[ -]?|(east|west)/g, (word) => word[0]);
  const [, arrow, bound] = HEADING.exec(compact) ?? [];
  if (COMPASS[arrow ?? bound]) return headingName(arrow ?? bound);

  const [, kind, label] = LABELLED.exec(lower) ?? [];
  if (label) return `${capitalise(kind)} ${label.toUpperCase()}`;
  if (/^[nsew]b$/.test(lower)) return headingName(lower[0]);
  if (BARE_LABEL.test(lower) || (/^[A-Z]{2}$/.test(given) && !ABBREVIATIONS.has(lower))) {
    return `Stop ${given.toUpperCase()}`;
  }

  const words = (/^[a-z]+$/.test(lower) && lower !== 'drt' ? lower : unshouted(given)).split(' ');
  const spelt = words.map(
    (word) => ABBREVIATIONS.get(word.toLowerCase().replace(/\.$/, '')) ?? word,
  );
  return capitalise(spelt.join(' '));
}

/** The bare label of a stand or platform: 3 for "Bay 3". */
export const standOf = (indicator = '') => STAND.exec(indicator)?.[1];

/** The bus feed has no indicators, but writes some into names, as in "Bus Station (Bay 3)". */
export function splitIndicator(text) {
  const [, name, aside] = /^(.+?) ?\(([^()]+)\)$/.exec(text) ?? [];
  const indicator = aside && tidyIndicator(aside);
  const isIndicator = standOf(indicator) || /^Stop \w+$|bound$/.test(indicator);
  return isIndicator ? { name, indicator } : { name: text };
}

/** Drops an aside that only repeats, as in "Bus Station stand D (Stand D)". */
export const tidyHeadsign = (text) => singleSpaced(text).replace(/\b([^()]{1,30}) \(\1\)$/i, '$1');

const SYSTEM_ASIDE =
  / ?\((?:[^()]*(?:Metro|Tramway|Trams|Supertram)[^()]*|Rail Station(?: Only)?|DLR)\)$/i;
const STATION_WORDS =
  / (?:(?:Rail|Railway|Underground|DLR|Metro|Metrolink|(?:SPT )?Subway|Tram) (?:Station|Stn|Stop)|Platform \w+)$|-Underground$/i;

/** A station as riders say it: "Bank" for "Bank DLR Station". */
export const stationName = (text) =>
  unshouted(singleSpaced(text)).replace(SYSTEM_ASIDE, '').replace(STATION_WORDS, '');

/** The same for each of the rows that NaPTAN has for one large railway station. */
export const plainStationName = (name) =>
  stationName(name)
    .toLowerCase()
    .replace(/^london | \(.*\)| (?:low|high) level| loop line/g, '');
