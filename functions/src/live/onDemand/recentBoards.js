import { min } from 'd3-array';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../time/london.js';

const ROWS_IN_MEMORY = 10_000;

/**
 * Merging a large station's live times with its timetable is costly, and the result changes only
 * with the minute, a new answer or a forecast's lapse. Gives `boardFor(request, basis, build)`,
 * which builds once for each of those; `basis` lists what names the answers.
 */
export function createRecentBoards() {
  const recent = new LRUCache({
    maxSize: ROWS_IN_MEMORY,
    sizeCalculation: ({ board }) => board.departures.length + 1,
  });

  return async function boardFor({ timetable, stop, now, cachedOnly }, basis, build) {
    const key = cachedOnly ? `pin ${stop.id}` : stop.id;
    const edition = [timetable.version, Math.floor(now / MINUTE), ...basis].join();
    let built = recent.get(key);
    if (built?.edition !== edition || now > built.liveUntil) {
      const board = await build();
      built = { edition, board, liveUntil: min(board.departures, (row) => row.liveUntil) };
      recent.set(key, built);
    }
    const kept = built.board.departures.filter((row) => row.keepUntil >= now);
    // Callers mark the rows with alerts.
    return { ...built.board, departures: kept.map((row) => ({ ...row })) };
  };
}
