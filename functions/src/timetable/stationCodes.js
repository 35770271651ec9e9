// NaPTAN numbers railway stations 9100…, ferry terminals 9300…, and tram and metro stations 9400….
// A platform or berth adds a digit to its station's code, and a station's group is 910G… or 940G….

export const isStationId = (id) => /^9[14]0G/.test(id);
export const groupIdOf = (id) => id.replace(/^(9[14]0)0/, '$1G');
export const memberIdOf = (id) => id.replace(/^(9[14]0)G/, '$10');
export const stationIdOfPlatform = (id) => groupIdOf(id.replace(/\d$/, ''));

const SYSTEM_MODES = [
  [/^940GZZGL/, 'subway'],
  // Edinburgh's newer stops were numbered under Tyne and Wear, and Battersea's under Blackpool.
  [/^940GZZ(?:CR|MA|SY|NO|WM|ED|TWWJ[N-U]|BP(?!SUST))/, 'tram'],
  [/^940GZZ(?:LU|DL|TW|NE|BP)/, 'metro'],
];

/** The mode of a known tram, metro or subway system, on which the feeds disagree. */
export const systemModeOf = (id) => SYSTEM_MODES.find(([codes]) => codes.test(id))?.[1];
