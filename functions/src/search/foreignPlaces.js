import { inBritain } from '../geo/coverage.js';
import { wordsOf } from './words.js';

// Our neighbours' places that the gazetteer lacks, or spells otherwise.
// prettier-ignore
const NEIGHBOURS = [
  'Northern Ireland', 'Channel Islands', 'Jersey', 'Guernsey', 'Alderney', 'St Helier',
  'St Peter Port', 'Antrim', 'Armagh', 'Ballymena', 'Banbridge', 'Carrickfergus', 'Coleraine',
  'Craigavon', 'Derry', 'Downpatrick', 'Dungannon', 'Enniskillen', 'Larne', 'Lurgan', 'Newry',
  'Newtownabbey', 'Newtownards', 'Portadown', 'Portrush', 'Strabane', 'Rosslare', 'Wexford',
  'Copenhagen', 'Antwerp', 'Bruges',
];

// The nearer a town is, the smaller it can be and still be well known here.
function isWellKnown({ iso2, timezone, pop }) {
  if (['GB', 'IE', 'IM'].includes(iso2)) return true;
  if (['FR', 'BE', 'NL'].includes(iso2)) return pop >= 80_000;
  return pop >= (timezone?.startsWith('Europe/') ? 200_000 : 1_000_000);
}

const keyOf = (name) => wordsOf(name).join(' ');

/** Gives a test of whether words name a well-known place outside Great Britain. */
export async function loadForeignPlaces() {
  // Loaded on demand, so that the other functions start without its 2 MB.
  const { cityMapping } = (await import('city-timezones')).default;
  const names = cityMapping
    .filter((city) => isWellKnown(city) && !inBritain({ lat: city.lat, lon: city.lng }))
    .flatMap(({ city, country, iso2 }) => (iso2 === 'GB' ? city : [city, country]));
  const keys = new Set([...names, ...NEIGHBOURS].map(keyOf));
  return (words) => keys.has(words.join(' '));
}
