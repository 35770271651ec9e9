import assert from 'node:assert/strict';
import { parseInstant } from '../../functions/src/time/london.js';
import { cancellationsFile, realtimeFile, siriFile } from './busFeeds.js';
import { STOPS, gtfsZip, pointAt } from './gtfs.js';
import { startWorld } from './world.js';

export const EASTBOUND = { calls: 'A 09:00, B 09:04, C 09:08, D 09:12, E 09:16' };
export const WESTBOUND = { calls: 'E 09:20, D 09:24, C 09:28, B 09:32, A 09:36', direction: 1 };
export const LATER = { calls: 'A 09:10, B 09:14, C 09:18, D 09:22, E 09:26' };

/** A time on a Friday in winter, or any ISO time. */
export const instant = (time) => parseInstant(time.includes('T') ? time : `2027-01-15T${time}`);
export const clockOf = (iso) => iso?.slice(11, 16);

export function assertBetween(iso, earliest, latest) {
  const isWithin = instant(iso) >= instant(earliest) && instant(iso) <= instant(latest);
  assert.ok(isWithin, `${iso} is not between ${earliest} and ${latest}`);
}

/** A report from EASTBOUND, so many kilometres east of stop A. */
export const bus = (
  east,
  { north, leaves = '09:00', from = 'A', to = 'E', seen, ...more } = {},
) => ({
  vehicle: '101',
  operator: 'TEST',
  line: '7',
  feedTripId: 'VJ0',
  originId: STOPS[from]?.id,
  destinationId: STOPS[to]?.id,
  originTime: leaves ? instant(leaves) : undefined,
  ...pointAt(east, north),
  ...(seen && { at: instant(seen) }),
  ...more,
});

/** Cancels EASTBOUND. Its `calls` read "A, B stop, C notStopping". */
export const cancelled = ({ calls = 'A, B, C, D, E', leaves = '09:00', ...more } = {}) => ({
  operator: 'TEST',
  line: '7',
  originTime: instant(leaves),
  calls: calls.split(', ').flatMap((call, index) => {
    const [letter, condition] = call.split(' ');
    return STOPS[letter] ? { stopId: STOPS[letter].id, order: index + 1, condition } : [];
  }),
  ...more,
});

function withHelpers(world, served) {
  const body = async (path) => {
    const answer = await world.get(path);
    assert.equal(answer.status, 200, JSON.stringify(answer.body));
    return answer.body;
  };
  const board = (stop) => body(`/stops/${STOPS[stop]?.id ?? stop}/departures`);

  async function pollAt(time) {
    world.clock.set(instant(time));
    await world.jobs.pollBuses();
  }

  function serve(time, reports) {
    const dated = reports.map((report) => ({ at: instant(time), ...report }));
    served.busSiri = siriFile(dated, instant(time));
    served.busRealtime = realtimeFile(dated, instant(time));
  }

  return {
    ...world,
    served,
    board,
    pollAt,
    serve,
    rows: async (stop) => (await board(stop)).departures,
    row: async (stop) => (await board(stop)).departures[0],
    follow: (tripId) => body(`/trips/${tripId}`),
    newInstance: async (overrides) => withHelpers(await world.newInstance(overrides), served),

    async report(time, ...reports) {
      serve(time, reports);
      await pollAt(time);
    },

    /** Reports one bus at each time, as `{ '09:01': kilometresEast or [east, north] }`. */
    async drive(places, more) {
      for (const [time, place] of Object.entries(places)) {
        const [east, north] = [place].flat();
        await this.report(time, bus(east, { north, ...more }));
      }
    },

    async cancel(time, ...situations) {
      served.busCancellations = cancellationsFile(situations, instant(time));
      await pollAt(time);
    },
  };
}

/** A backend with these trips imported. Each feed answers with its entry in `served`. */
export async function startBuses(t, trips, { feeds = ['busSiri'], at = '08:00', ...parts } = {}) {
  const served = { busTimetable: Array.isArray(trips) ? gtfsZip(trips) : trips };
  const source = Object.fromEntries(
    ['busTimetable', ...feeds].map((name) => [name, () => served[name]]),
  );
  const start = at.includes('T') ? at : `2027-01-15T${at}`;
  const world = await startWorld(t, { at: start, source, ...parts });
  await world.jobs.importTimetable();
  return withHelpers(world, served);
}
