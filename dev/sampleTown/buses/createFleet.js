import { positionAt, runsAround } from './runs.js';

const CANCELLATION_NOTICE = 45 * 60;

function lastReportTime({ trip, silence, signsOn }, now) {
  const secondsInTransit = 2 + (trip.duty % 5);
  const sent = Math.max(now - secondsInTransit, signsOn);
  return silence && sent >= silence.from && sent < silence.to ? silence.from : sent;
}

/** The town's buses, with whatever a developer or a test has made happen to them. */
export function createFleet() {
  const changes = new Map();
  const runs = (now) =>
    runsAround(now).map((run) =>
      changes.has(run.key) ? { ...run, ...changes.get(run.key) } : run,
    );

  return {
    runs,
    changes,
    change: (key, change) => changes.set(key, { ...changes.get(key), ...change }),

    /** As in the real feeds, a silent bus's last report is repeated, growing old. */
    reports: (now) =>
      runs(now)
        .filter((run) => !run.cancelled && run.signsOn <= now && now < run.signsOff)
        .map((run) => ({ run, time: lastReportTime(run, now) }))
        .filter(({ run, time }) => time >= run.signsOn)
        .map(({ run, time }) => ({ run, time, ...positionAt(run, time) })),

    cancellations: (now) =>
      runs(now).filter(
        (run) =>
          run.cancelled &&
          run.originTime - CANCELLATION_NOTICE <= now &&
          now < run.signsOff + CANCELLATION_NOTICE,
      ),
  };
}
