import pTimeout from 'p-timeout';
import { currentTimetable } from '../middleware/refusals.js';
import { londonDay } from '../time/london.js';
import { connect } from './connections.js';
import { findJourneys, toQuery } from './findJourneys.js';
import { buildGraph } from './graph.js';
import { describeJourneys } from './itineraries.js';
import { createJourneySearch } from './journeySearch.js';
import { createKnownRuns, LIVE_HORIZON } from './knownRuns.js';
import { FORWARD } from './raptor.js';
import { shortlist } from './shortlist.js';

const NEAREST_BOARDS = 2;
const MOST_SEARCHES = 5;
// The app waits 10 s, so new searches and then slow boards are given up on.
const SEARCH_SECONDS = 4;
const BOARD_SECONDS = 7;

/** Reads the boards of the rides that leave soon, and those where a late one might be caught. */
function checkLive({ graph, runs }, query, journeys, now) {
  const isSoon = (time) => Math.abs(graph.epoch + time - now) <= LIVE_HORIZON;
  const rides = journeys.flatMap((journey) => journey.rides);
  const checks = rides
    .filter(({ run, board }) => isSoon(run.departures[board]))
    .map(runs.checkRide);
  if (query.direction === FORWARD && isSoon(query.earliest)) {
    const firstWalks = journeys
      .filter(({ rides }) => rides.length > 0)
      .map(({ links }) => links[0]);
    const walks = [...firstWalks, ...query.origins.slice(0, NEAREST_BOARDS)];
    const setsOut = graph.epoch + query.earliest;
    checks.push(...walks.map(({ stop, seconds }) => runs.checkStop(stop, setsOut + seconds)));
  }
  return Promise.all(checks);
}

/** A journey on its runs' latest times, or null if they no longer connect. */
function retime({ graph, runs }, query, journey) {
  if (journey.rides.length === 0) return journey;
  const latest = (ride) => ({ ...ride, run: runs.get(ride.run.pattern, ride.run.id) });
  return connect(graph, query, journey.rides.map(latest));
}

export function createPlanner({ timetables, boards, clock, log }) {
  let prepared;

  function prepare(network, today) {
    if (prepared?.graph.network !== network || prepared.graph.today !== today) {
      // Let the old graph go first: two need not fit in memory at once.
      prepared = undefined;
      const graph = buildGraph(network, today);
      prepared = { graph, searchJourneys: createJourneySearch(graph) };
    }
    return prepared;
  }

  return {
    /** Itineraries for `{ from, to, departAt?, arriveBy? }`. */
    async plan(request) {
      const askedAt = clock.now();
      const elapsed = () => clock.now() - askedAt;
      const timetable = await currentTimetable(timetables);
      const network = await timetable.network();
      const { graph, searchJourneys } = prepare(network, londonDay(clock.now()));
      const now = clock.now();
      const runs = createKnownRuns({ graph, timetable, boards, now, log });
      const planning = { graph, searchJourneys, runs };

      // What the boards show can change which journeys are best, and those have boards of their own.
      for (let searches = 1; ; searches++) {
        const { query, journeys } = findJourneys(planning, toQuery(graph, request, now));
        const chosen = shortlist(journeys, query);
        await pTimeout(checkLive(planning, query, chosen, now), {
          milliseconds: Math.max(1, BOARD_SECONDS - elapsed()) * 1000,
          message: false,
        });
        const retimed = chosen.map((journey) => retime(planning, query, journey));
        const rideable = retimed.filter((journey) => journey?.rides.length > 0);
        // A long search is too dear to repeat unless one of its journeys has broken.
        const couldImprove = (runs.takeNews() && !query.isLong) || retimed.includes(null);
        // A late answer is better than a false "no route".
        const hasTime = elapsed() < SEARCH_SECONDS || rideable.length === 0;
        if (!couldImprove || !hasTime || searches === MOST_SEARCHES) {
          return describeJourneys({ timetable, ...graph }, query, shortlist(rideable, query));
        }
      }
    },
  };
}
