import pLimit from 'p-limit';
import { londonDay } from '../../functions/src/time/london.js';

const SECONDS_BETWEEN_POLLS = 15;

/** Stands in for Cloud Scheduler. As there, a job that fails is logged and runs again next time. */
export function createJobRunner({ jobs, clock, log }) {
  const inTurn = pLimit(1);
  const logFailure = (error) => log.error(error.message);
  let importedDay;

  async function importAll() {
    importedDay = londonDay(clock.now());
    await jobs.importTimetable();
    await jobs.importPlaces().catch(logFailure);
  }

  /** Moves the clock on between polls, never during one. */
  const pollAfter = (seconds) =>
    inTurn(async () => {
      if (seconds > 0) clock.advance(seconds);
      if (importedDay !== londonDay(clock.now())) await importAll().catch(logFailure);
      await jobs.pollBuses().catch(logFailure);
      await jobs.pollAlerts().catch(logFailure);
    });

  async function keepPolling() {
    for (;;) {
      if (!clock.isHeld()) await pollAfter(0);
      await clock.sleep(SECONDS_BETWEEN_POLLS);
    }
  }

  return { importAll, pollAfter, keepPolling };
}
