// A result's score is its prominence, plus points for the words, plus points for being near.
// The sizes are chosen so that a whole name far away beats half a name next door ("leeds" gives
// the station before Leeds Road), and a bus stop next door beats a distant station of that name.

export const POINTS = {
  wholeName: 40,
  wholeWords: 12,
  wholeLocality: 6,
  sameFirstWord: 3,
  near: 26,
  slip: -10,
  alias: -4,
  code: 200,
};

// How much of a word in a name is accounted for by typing only its start.
export const PART_OF_A_WORD = 0.7;

const HALF_NEAR_KM = 3;

export const nearPoints = (kilometres) => POINTS.near / (1 + kilometres / HALF_NEAR_KM);

const BY_MODE = { rail: 26, metro: 24, subway: 24, tram: 16, ferry: 16 };
const ROADSIDE = 10;

export const STREET_PROMINENCE = 8;

/** Between bus stops, traffic is only the fraction, which a rider's position overrules. */
export function stopProminence({ mode, weeklyCalls = 0 }, townStops) {
  const traffic = Math.log10(1 + weeklyCalls + townStops / 10);
  return BY_MODE[mode] ? BY_MODE[mode] + 2.5 * traffic : ROADSIDE + traffic / 10;
}

export const townProminence = (stopCount) => ROADSIDE + 1 + 1.8 * Math.log2(1 + stopCount);
