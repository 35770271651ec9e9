import pLimit from 'p-limit';

// The app gives up on a call after 10 s, and the last in the queue has still to be served.
const LONGEST_WAIT_MS = 5000;

/**
 * Gives `inTurn(work)`, which runs `atOnce` jobs at a time. A job is dropped, and gives undefined,
 * if one ahead of it took `slowMs`: a queue is worth waiting in only while it moves.
 */
export function createTurns({ atOnce, slowMs }) {
  const limit = pLimit(atOnce);
  let slowJobs = 0;

  return function inTurn(work) {
    const giveUpAt = performance.now() + LONGEST_WAIT_MS;
    const slowJobsBefore = slowJobs;
    return limit(async () => {
      const startedAt = performance.now();
      if (slowJobs > slowJobsBefore || startedAt > giveUpAt) return undefined;
      try {
        return await work();
      } finally {
        if (performance.now() - startedAt >= slowMs) slowJobs++;
      }
    });
  };
}
