// The Tube says where a train is in words: "At Pimlico", "Left Euston", "Between Bank and St. Paul's".
import { greatest } from 'd3-array';
import { nameKey } from './tflNetwork.js';

const AT_OR_PAST = /^(?:At|Left|Leaving|Departed|Departing|Between) (.+)/i;

export const isAtPlatform = ({ location = '' }) => /^At /i.test(location);

/** Which of `stations` a prediction says that its train is at, or has just left. */
export function lastStationOf({ location = '' }, stations) {
  const words = nameKey(AT_OR_PAST.exec(location)?.[1]);
  const named = stations.filter(({ name }) => words && words.startsWith(nameKey(name)));
  return greatest(named, ({ name }) => name.length);
}
