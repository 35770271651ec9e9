import { BACKWARD, FORWARD, createLabels, createRaptor } from './raptor.js';

const MOST_RIDES = 10;

function ridesUpTo(ride) {
  return ride ? [...ridesUpTo(ride.previous), ride] : [];
}

/**
 * Makes a generator of every journey that no other beats on departure, arrival and rides together,
 * as `{ departAt, arriveAt, rides }`, nearest to the time asked for first.
 *
 * It sets out from `earliest` when `direction` is FORWARD, and works back from `latest` otherwise.
 * It covers the journeys that end within `window` seconds of the best one.
 * Generators share their labels, so finish with one before starting the next.
 */
export function createJourneySearch(graph) {
  const raptor = createRaptor(graph);
  const [corridor, outward, inward, traced] = Array.from({ length: 4 }, () =>
    createLabels(graph.stopCount),
  );

  return function* journeys(query) {
    const { origins, destinations, direction, earliest, latest, window, liveRuns } = query;
    const search = (way, options) =>
      raptor({
        direction: way,
        entries: way === FORWARD ? origins : destinations,
        exits: way === FORWARD ? destinations : origins,
        maxRides: MOST_RIDES,
        liveRuns,
        ...options,
      });

    /** The journey that sets out last and still makes this arrival. */
    function tighten({ time, rides: maxRides }, start) {
      const back = { start: -time, limit: -start, maxRides, labels: inward, bounds: outward };
      // Tracing forwards takes each connection as soon as it comes, leaving later ones in reserve.
      if (direction === BACKWARD) {
        const { time: arriveAt, lastRide } = search(FORWARD, { ...back, trace: true }).at(-1);
        return { departAt: -time, arriveAt, rides: ridesUpTo(lastRide) };
      }
      const departAt = -search(BACKWARD, back).at(-1).time;
      const again = { start: departAt, limit: time, maxRides, labels: traced, bounds: inward };
      const { lastRide } = search(FORWARD, { ...again, trace: true }).at(-1);
      return { departAt, arriveAt: time, rides: ridesUpTo(lastRide) };
    }

    let start = direction === FORWARD ? earliest : -latest;
    const horizon = direction === FORWARD ? latest : -earliest;
    const isFar = (arrival) => arrival - start > window;
    const limitAfter = (arrival) => (isFar(arrival) ? arrival + window : arrival);
    let arrivals = search(direction, { start, limit: horizon, limitAfter, labels: outward });
    if (arrivals.length === 0) return;
    const best = arrivals.at(-1).time;
    const limit = Math.min(horizon, best + window);
    arrivals = arrivals.filter(({ time }) => time <= limit);

    // For a far end, only the first search is wide. One back from its limit marks out the corridor
    // of stops that a journey in the window can use, and the rest stay inside that.
    const bounds = isFar(best) ? corridor : undefined;
    if (bounds) {
      search(-direction, {
        start: -limit,
        limit: -start,
        exits: [],
        labels: bounds,
        bounds: outward,
      });
    }

    while (arrivals.length > 0) {
      const found = arrivals.map((arrival) => tighten(arrival, start));
      yield found;
      const setsOut = ({ departAt, arriveAt }) => (direction === FORWARD ? departAt : -arriveAt);
      start = Math.min(...found.map(setsOut)) + 1;
      arrivals = search(direction, { start, limit, labels: outward, bounds });
    }
  };
}
