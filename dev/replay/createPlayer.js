import { londonDay } from '../../functions/src/time/london.js';
import { startLocalBackend } from './localBackend.js';
import { createManualClock } from './manualClock.js';

const acceptPushes = { send: async (messages) => messages.map(() => 'sent') };

/** Imports a recording, and gives a backend whose clock `advanceTo` moves through it. */
export async function createPlayer({ recording: { source, stamps }, store, log, firstRequestAt }) {
  const clock = createManualClock(Math.min(firstRequestAt, stamps[0] ?? Infinity));
  const backend = await startLocalBackend({ source, clock, store, log, pushSender: acceptPushes });
  let importedDay;
  let polledAt = -Infinity;

  // As on a schedule, a job that fails is logged and the others carry on.
  const run = (job) => backend.jobs[job]().catch((error) => log.error(`${job}: ${error.message}`));

  async function runJobsAt(instant) {
    clock.set(instant);
    if (importedDay !== londonDay(instant)) {
      importedDay = londonDay(instant);
      await run('importTimetable');
      await run('importPlaces');
    }
    await run('pollBuses');
    await run('pollAlerts');
    polledAt = instant;
  }

  return {
    ...backend,
    async advanceTo(instant) {
      if (instant < polledAt) throw new Error('requests must come in time order');
      for (const stamp of [...stamps, instant]) {
        if (stamp > polledAt && stamp <= instant) await runJobsAt(stamp);
      }
    },
  };
}
