import { parseBoard, parseReasons, parseServiceDetails } from '../../feeds/darwin.js';
import { toDarwinTime } from '../../feeds/darwinTimes.js';
import { DAY, MINUTE } from '../../time/london.js';
import { createFeedClient } from '../onDemand/feedClient.js';
import { createSharedCache } from '../onDemand/sharedCache.js';

// Darwin publishes no quota, but refuses a few of some 30 calls made at once. A refresh makes two.
const DARWIN_LIMITS = { publisher: 'darwin', callsPerMinute: 600, refreshesAtOnce: 8 };

export const MOST_ROWS = 149;
const MOST_ROWS_WITH_CALLS = 9;

const tiplocOf = ({ id }) => id.replace('910G', '');

// NaPTAN gives a station's TIPLOC but not its CRS code, and only a CRS code gets calling points.
function boardPath(station, withCalls) {
  if (!station.code) return `GetDepartureBoardByTIPLOC/${encodeURIComponent(tiplocOf(station))}`;
  const operation = withCalls ? 'GetDepBoardWithDetails' : 'GetDepartureBoardByCRS';
  return `${operation}/${encodeURIComponent(station.code)}`;
}

/** The calls that we make to Darwin. `options` are a feed client's `deadline` and `isMinor`. */
export function createDarwinClient(outside) {
  const { clock, feeds } = outside;
  const client = createFeedClient(outside, DARWIN_LIMITS);
  // Read in the course of other refreshes, so it must not wait for a turn behind them.
  const reasonCache = createSharedCache(outside);

  return {
    /** `services` is P for trains, B for buses or S for ships. */
    board: ({ station, from, minutes, services, withCalls }, options) =>
      client.get(feeds.railBoards, {
        ...options,
        path: `/${boardPath(station, withCalls)}/${toDarwinTime(from)}`,
        params: {
          numRows: withCalls ? MOST_ROWS_WITH_CALLS : MOST_ROWS,
          timeWindow: minutes,
          services,
        },
        parse: (answer) => parseBoard(answer, { tiploc: tiplocOf(station), now: clock.now() }),
      }),

    details: (rid, options) =>
      client.get(feeds.railServices, {
        ...options,
        path: `/GetServiceDetailsByRID/${encodeURIComponent(rid)}`,
        parse: (answer) => parseServiceDetails(answer, clock.now()),
      }),

    /** Gives a function that adds a service's reasons in words, as far as they can be had. */
    async reasonWording() {
      const refresh = ({ deadline }) =>
        client.get(feeds.railReasons, { deadline, parse: parseReasons });
      const request = { key: 'reasons', seconds: DAY, retrySeconds: 2 * MINUTE, refresh };
      const { value: reasons } = feeds.railReasons ? await reasonCache.read(request) : {};
      return (service) => ({
        ...service,
        cancelReason: reasons?.[service.cancelCode]?.cancelled,
        delayReason: reasons?.[service.delayCode]?.delayed,
      });
    },

    cached: client.cached,
    held: client.held,
    health: () => client.health([feeds.railBoards, feeds.railServices, feeds.railReasons]),
  };
}
