import { max } from 'd3-array';
import { parseDepartures, parsePredictions } from '../../feeds/tflArrivals.js';
import { parseClosures } from '../../feeds/tflClosures.js';
import { HOUR, MINUTE } from '../../time/london.js';
import { isTflStation } from '../../timetable/stopKinds.js';
import { createFeedClient } from '../onDemand/feedClient.js';
import { feedOf } from '../onDemand/forecasts.js';
import { withMemory } from './predictionMemory.js';
import { ELIZABETH_LINE, isKnownLine } from './tflNetwork.js';

// TfL allows 500 calls in a minute. This keeps any 60 seconds within 450, and leaves some for alerts.
export const TFL_LIMITS = { publisher: 'tfl', callsPerMinute: 360, refreshesAtOnce: 12 };

// TfL's own cache makes an answer up to 90 s old on arrival, and it is stale at 120 s.
const ARRIVALS_SECONDS = 25;

/**
 * The calls that we make to TfL. Those for predictions take `{ now, cachedOnly }` and give
 * `{ predictions, feed }`. Buses are minor, as they have our own predictions to fall back on.
 */
export function createTflClient(outside) {
  const { clock, feeds } = outside;
  const client = createFeedClient(outside, TFL_LIMITS);
  const keyOf = (path) => encodeURIComponent(`tfl${path.replaceAll('/', '-')}`);

  const outcome = (entry, when) => ({
    predictions: entry.value?.predictions ?? [],
    feed: feedOf(entry, when),
    edition: entry.edition,
  });

  async function predictionsFrom({ read = parsePredictions, caching, ...call }, when) {
    async function refresh({ previous, deadline }) {
      const parse = (answer) => read(answer, clock.now());
      const current = await client.get(feeds.tflArrivals, { ...call, deadline, parse });
      const seenAt = max(current, (prediction) => prediction.seenAt) ?? clock.now();
      // TfL's servers each have a cache, so an older answer can follow a newer one.
      const old = previous?.predictions ?? [];
      if (seenAt < max(old, (prediction) => prediction.seenAt)) return previous;
      return { seenAt, predictions: withMemory(current, old, seenAt) };
    }
    const request = {
      key: keyOf(call.path),
      secondsFor: () => ARRIVALS_SECONDS,
      cachedOnly: when.cachedOnly,
      isMinor: call.isMinor,
      refresh,
      ...caching,
    };
    return outcome(await client.cached(request), when);
  }

  const stopPath = (stopId) => `/StopPoint/${encodeURIComponent(stopId)}/Arrivals`;

  return {
    onLine: (lineId, when) =>
      predictionsFrom({ path: `/Line/${lineId}/Arrivals`, isMinor: !isKnownLine(lineId) }, when),

    atStop: (stopId, when) =>
      predictionsFrom({ path: stopPath(stopId), isMinor: !isTflStation(stopId) }, when),

    /** A station's trains on lines that the timetable lacks there. Few have any, so it seldom asks. */
    async onOtherLines(stopId, lines, when) {
      const path = stopPath(stopId);
      const read = (answer, now) =>
        parsePredictions(answer, now).filter(({ lineId }) => !lines.includes(lineId));
      const caching = {
        key: keyOf(`${path}/without/${lines}`),
        secondsFor: ({ predictions }) => (predictions.length > 0 ? ARRIVALS_SECONDS : HOUR),
      };
      const answer = await predictionsFrom({ path, read, caching, isMinor: true }, when);
      return answer.predictions.length > 0 ? answer : { ...answer, feed: 'ok' };
    },

    /** What this instance happens to hold, since a map of bus stops is too many to look up. */
    heldAtStop: (stopId, when) => outcome(client.held(keyOf(stopPath(stopId))), when),

    ofBus: (plate, when) =>
      predictionsFrom({ path: `/Vehicle/${plate}/Arrivals`, isMinor: true }, when),

    /** Unlike arrivals, this lists the trains that start at a station. */
    elizabethLineFrom: (stopId, when) =>
      predictionsFrom(
        {
          path: `/StopPoint/${encodeURIComponent(stopId)}/ArrivalDepartures`,
          params: { lineIds: ELIZABETH_LINE.lineId },
          isMinor: true,
          read: (answer, now) => parseDepartures(answer, now, ELIZABETH_LINE),
        },
        when,
      ),

    /** As a cache entry. One call covers all London, so even Nearby's pins may cause it. */
    async closures() {
      if (!feeds.tflStatus) return {};
      const call = { path: '/Line/Mode/tube,dlr,tram/Status', params: { detail: true } };
      const refresh = ({ deadline }) =>
        client.get(feeds.tflStatus, { ...call, deadline, parse: parseClosures });
      return client.cached({ key: 'tfl-closures', seconds: MINUTE, refresh });
    },

    health: () => client.health([feeds.tflArrivals]),
  };
}

/** Several answers as one, which has failed if any has. */
export const together = (answers) => ({
  predictions: answers.flatMap((answer) => answer.predictions),
  feed: answers.some((answer) => answer.feed === 'failed') ? 'failed' : 'ok',
});
