import { metresBetween } from '../geo/distance.js';
import { DAY, HOUR, MINUTE } from '../time/london.js';
import { connect } from './connections.js';
import { BACKWARD, FORWARD } from './raptor.js';
import { isShortWalk, shortlist } from './shortlist.js';

const MOST_ITINERARIES = 5;
const ENOUGH_ITINERARIES = 3;
const LONG_JOURNEY_METRES = 100_000;
// A journey must end within a day, and an hour more for each of these.
const METRES_PER_EXTRA_HOUR = 50_000;

// How much further than its nearest stop an end looks, and then when that leaves a long wait.
const REACH_METRES = 800;
const COUNTRY_REACH_METRES = 2500;
const LONG_WAIT = 90 * MINUTE;

// How long after the best journey others may end, and then when that gives too few.
const WINDOW = 90 * MINUTE;
const SPARSE_WINDOW = 6 * HOUR;
// Where nearly every journey is slower than walking, stop looking after this many departures.
const MOST_DEPARTURES = 15;

/** A request in the graph's terms: its times are on the graph's timeline. */
export function toQuery(graph, { from, to, departAt, arriveBy }, now) {
  const metres = metresBetween(from, to);
  const longest = DAY + Math.floor(metres / METRES_PER_EXTRA_HOUR) * HOUR;
  const isLong = metres > LONG_JOURNEY_METRES;
  const direction = arriveBy === undefined ? FORWARD : BACKWARD;
  let earliest = direction === FORWARD ? (departAt ?? now) : arriveBy - longest;
  const latest = earliest + longest;
  // An arrival still to come cannot be made by a ride that has already left.
  if (arriveBy > now) earliest = Math.max(earliest, now);
  return {
    from,
    to,
    metres,
    direction,
    earliest: earliest - graph.epoch,
    latest: latest - graph.epoch,
    isLong,
    count: isLong ? ENOUGH_ITINERARIES : MOST_ITINERARIES,
  };
}

function search({ graph, searchJourneys, runs }, request, reach, window) {
  const query = {
    ...request,
    origins: graph.walksFrom(request.from, reach),
    destinations: graph.walksFrom(request.to, reach),
  };
  const journeys = [];
  if (query.origins.length === 0 || query.destinations.length === 0) return { query, journeys };

  let departures = 0;
  for (const found of searchJourneys({ ...query, window, liveRuns: runs.liveByPattern() })) {
    for (const { rides } of found) {
      const chosen = rides.map((ride) => ({ ...ride, run: runs.get(ride.pattern, ride.runId) }));
      journeys.push(connect(graph, query, chosen));
    }
    const hasEnough = shortlist(journeys, query).length === query.count;
    if (hasEnough || ++departures === MOST_DEPARTURES) break;
  }
  return { query, journeys };
}

/** The journeys for a query, and that query with the `origins` and `destinations` that they use. */
export function findJourneys(planning, query) {
  const { direction, earliest, latest, metres } = query;
  const near = search(planning, query, REACH_METRES, WINDOW);
  if (isShortWalk(metres)) return near;
  if (query.isLong && near.journeys.length > 0) return near;

  const wait = ({ departAt, arriveAt }) =>
    direction === FORWARD ? departAt - earliest : latest - arriveAt;
  if (near.journeys.every((journey) => wait(journey) > LONG_WAIT)) {
    return search(planning, query, COUNTRY_REACH_METRES, SPARSE_WINDOW);
  }
  const isSparse = shortlist(near.journeys, query).length < ENOUGH_ITINERARIES;
  return isSparse ? search(planning, query, REACH_METRES, SPARSE_WINDOW) : near;
}
