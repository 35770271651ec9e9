import { groupIdOf, stationIdOfPlatform } from '../stationCodes.js';

/** Gives `stopIndex(id)`: the place of a stop, or of a platform's station, in `ids`; or else -1. */
export function createStopIndex(ids, aliases = []) {
  let indexes;
  return (anyCase) => {
    indexes ??= new Map([...aliases, ...ids.map((id, index) => [id, index])]);
    const id = anyCase.toUpperCase();
    const stationId = () => (/^9[34]00/.test(id) ? stationIdOfPlatform(id) : undefined);
    return indexes.get(id) ?? indexes.get(groupIdOf(id)) ?? indexes.get(stationId()) ?? -1;
  };
}
