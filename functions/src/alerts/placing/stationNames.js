import { group } from 'd3-array';

const BRACKETED = /\((?!via\b)([^()]*)\)/gi;

/** Words and the marks that part names. Writers and the timetable differ in all else. */
export const wordsOf = (text) =>
  text
    .replace(BRACKETED, ' ')
    .replace(/\bSt\./g, 'St ')
    .replace(/['’]/g, '')
    .replaceAll('&', ' and ')
    .match(/[\p{L}\d]+|[/,;:.]/gu) ?? [];

export const keyOf = (words) => words.join(' ').toLowerCase();

function spellingsOf({ name }) {
  const words = wordsOf(name);
  const isLondon = words[0] === 'London' && !['Road', 'Bridge', 'Fields'].includes(words[1]);
  return [keyOf(words), ...(isLondon ? [keyOf(words.slice(1))] : [])];
}

/** Finds stations by name: in full, without a bracketed county, or a terminus without "London". */
export function createStationNames(stations) {
  const spellings = stations.flatMap((station) =>
    spellingsOf(station).map((key) => ({ key, station })),
  );
  const byKey = group(spellings, ({ key }) => key);
  const byTown = group(stations, ({ name }) => keyOf(wordsOf(name).slice(0, 1)));

  return {
    /** `text` is searched for the county that tells Gillingham (Kent) from Gillingham (Dorset). */
    called(key, text) {
      const namesakes = byKey.get(key)?.map(({ station }) => station);
      const qualified = namesakes?.filter(({ name }) => name.includes('(') && text.includes(name));
      return qualified?.length > 0 ? qualified : namesakes;
    },

    /** "Newport" or "Victoria" could be another place, but "Manchester Piccadilly" could not. */
    isUnmistakable(name, text) {
      const words = wordsOf(name);
      const isInFull = keyOf(wordsOf(text)).includes(keyOf(words));
      return isInFull && words.length > 1 && byKey.get(keyOf(words)).length === 1;
    },

    inTown: (key) => byTown.get(key) ?? [],
  };
}
