import { isLondonBusStop } from '../../../timetable/stopKinds.js';
import { firstStopOf, lastStopOf } from './networkColumns.js';

// London's buses all report under TfL's code, whichever company runs them.
const TFL = 'TFLO';

export const tidyLine = (line) => line.replaceAll('_', ' ').trim().toUpperCase();

export const isRunBy = (route, operator) => operator === route.operatorCode || operator === TFL;

/** Gives the patterns of the line that a report or a cancellation names. */
export function createLineIndex(network) {
  const { routes, patterns, stops } = network;
  const byName = new Map();
  const byFeedId = new Map();
  const add = (index, key, pattern) => index.get(key)?.push(pattern) ?? index.set(key, [pattern]);

  for (let pattern = 0; pattern < patterns.count; pattern++) {
    const route = routes[patterns.route[pattern]];
    if (route.source !== 'bus') continue;
    const line = tidyLine(route.shortName);
    add(byName, `${route.operatorCode} ${line}`, pattern);
    for (const feedId of route.feedIds ?? []) add(byFeedId, feedId, pattern);

    const ends = [firstStopOf(network, pattern), lastStopOf(network, pattern)];
    const inLondon = ends.some((stop) => isLondonBusStop(stops.id[stop]));
    if (inLondon && route.operatorCode !== TFL) {
      add(byName, `${TFL} ${line}`, pattern);
    }
  }

  return ({ operator, line, feedRouteId }) =>
    (line ? byName.get(`${operator} ${tidyLine(line)}`) : byFeedId.get(feedRouteId)) ?? [];
}
