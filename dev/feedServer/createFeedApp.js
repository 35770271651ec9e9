import express from 'express';
import { zipSync } from 'fflate';
import { describeFeeds } from '../../functions/src/config/feeds.js';
import { FEED_KEY_NAMES } from '../../functions/src/config/keys.js';

/** The local server wants these, as the real ones want theirs. */
export const LOCAL_KEYS = Object.fromEntries(
  FEED_KEY_NAMES.map((name) => [name, `local-${name}-key`]),
);

const FEEDS = describeFeeds({ keys: LOCAL_KEYS });

const zipAs = (name) => (body) => zipSync({ [name]: Buffer.from(body) }, { level: 1 });
const keepBy =
  (field) =>
  (rows, { ids }) =>
    Array.isArray(rows) ? rows.filter((row) => ids.split(',').includes(row?.[field])) : rows;

// As [feed, path below the feed's address, what the real server does to the content].
const ENDPOINTS = [
  ['busTimetable'],
  ['busRealtime', '', zipAs('gtfsrt.bin')],
  ['busSiri', '', zipAs('siri.xml')],
  ['busDisruptions', '', zipAs('sirisx.xml')],
  ['busCancellations'],
  ['stops'],
  ['localities'],
  ['openNames'],
  ['railTimetable'],
  ['railBoards', '/:operation/:crs/:time'],
  ['railServices', '/GetServiceDetailsByRID/:rid'],
  ['railReasons'],
  ['railIncidents'],
  ['tflArrivals', 'StopPoint/:ids/Arrivals', keepBy('naptanId')],
  ['tflArrivals', 'StopPoint/:ids/ArrivalDepartures', keepBy('naptanId')],
  ['tflArrivals', 'Line/:ids/Arrivals', keepBy('lineId')],
  ['tflArrivals', 'Vehicle/:ids/Arrivals', keepBy('vehicleId')],
  ['tflStatus', 'Line/Mode/:ids/Status', keepBy('modeName')],
  ['tflStopDisruptions', 'StopPoint/Mode/:ids/Disruption', keepBy('mode')],
];

const carriesKey = (request, { headers = {}, params = {} }) =>
  Object.entries(headers).every(([name, key]) => request.get(name) === key) &&
  Object.entries(params).every(([name, key]) => request.query[name] === key);

/**
 * Serves a feed source on the real feeds' paths. A source has a function for each feed that it
 * carries, named as in config/feeds.js. It is given `{ now, query }` and the path's parameters, and
 * gives the content (bytes, text or a JSON value), an HTTP status as a number, nothing for a 404,
 * or a function `(request, response)` that answers by itself.
 */
export function createFeedApp({ source, clock }) {
  const app = express().disable('etag');
  for (const [name, below = '', dress = (content) => content] of ENDPOINTS) {
    const path = new URL(FEEDS[name].url).pathname.replace('/all/', '/:region/');
    app.get(path + below, async (request, response) => {
      if (!carriesKey(request, FEEDS[name])) return response.sendStatus(401);
      const content = await source[name]?.({
        now: clock.now(),
        query: request.query,
        ...request.params,
      });
      if (typeof content === 'function') return content(request, response);
      if (typeof (content ?? 404) === 'number') return response.sendStatus(content ?? 404);
      return response.send(dress(content, request.params));
    });
  }
  return app;
}
