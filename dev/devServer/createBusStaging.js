// A bus is staged by choosing a run that does nearly what is wanted and skipping to the moment,
// so the tracker sees nothing that a real bus could not have done.
import { notFound } from '../../functions/src/middleware/refusals.js';
import { passTime, SETTLE_SECONDS } from './passTime.js';

const LATE_SECONDS = 200;
const PUNCTUAL_SECONDS = 55;
// The backend's prediction is closed in on from this far out, beyond its likely error.
const APPROACH_SECONDS = 60;
const APPROACH_SHARE = 0.3;
const REPORT_DELAY_SECONDS = 8;
const CLEAR_OF_STOP_SECONDS = 45;

/** A run's calls, at the pace that takes it from where it is `now` to its stop just when `due`. */
function retimed({ run, arrives }, now, due) {
  const pace = (due - now) / (arrives - now);
  const retime = (time) =>
    Math.round(time <= arrives ? now + (time - now) * pace : time + due - arrives);
  const calls = run.calls.map((call) => ({
    ...call,
    arrives: retime(call.arrives),
    leaves: retime(call.leaves),
  }));
  return { calls, signsOff: retime(run.signsOff) };
}

export function createBusStaging({
  backend: { timetables, boards },
  clock,
  jobs,
  town: { fleet },
}) {
  const waitUntil = (instant) => passTime(jobs, Math.max(instant - clock.now(), SETTLE_SECONDS));

  async function runOf(tripId) {
    const trip = await (await timetables.current()).trip(tripId);
    const [first] = trip?.stopTimes ?? [];
    const run = fleet
      .runs(clock.now())
      .find(
        ({ originTime, trip: { pattern } }) =>
          originTime === first?.schedDep &&
          pattern.line.name === trip.routeShortName &&
          pattern.calls[0].stop.id === first.stopId,
      );
    if (!run) throw notFound('bus trip');
    return run;
  }

  function nextSuitableCall({ stopId, line, late }, notice) {
    const now = clock.now();
    const [call] = fleet
      .runs(now)
      .filter((run) => !run.cancelled && !run.silence)
      .filter((run) => !line || run.trip.pattern.line.name === line)
      .flatMap((run) => {
        const {
          calls,
          line: { name },
        } = run.trip.pattern;
        const seq = calls.slice(0, -1).findIndex(({ stop }) => stop.id === stopId);
        if (seq < 0) return [];
        const scheduledTime = run.originTime + calls[seq].offset;
        return { run, name, scheduledTime, arrives: run.calls[seq].arrives };
      })
      .filter(({ run, arrives }) => arrives - notice >= Math.max(now + SETTLE_SECONDS, run.signsOn))
      .filter(({ arrives, scheduledTime }) =>
        late
          ? arrives - scheduledTime >= LATE_SECONDS
          : Math.abs(arrives - scheduledTime) <= PUNCTUAL_SECONDS,
      )
      .sort((a, b) => a.arrives - b.arrives);
    if (!call) throw notFound('bus to stage');
    return call;
  }

  async function liveRow(stopId, { name, scheduledTime }) {
    const timetable = await timetables.current();
    const stop = await timetable.stop(stopId);
    const { departures } = await boards.departuresAt({ timetable, stop, now: clock.now() });
    const row = departures.find(
      (row) => row.routeShortName === name && row.scheduledTime === scheduledTime,
    );
    if (!row?.isRealtime) throw notFound('live row for the staged bus');
    return row;
  }

  async function driveUntil(tripId, momentOf) {
    const run = await runOf(tripId);
    fleet.change(run.key, { silence: undefined, cancelled: false });
    await waitUntil(momentOf(run));
  }

  function callOf(run, seq) {
    if (!run.calls[seq]) throw notFound('call on that trip');
    return run.calls[seq];
  }

  return {
    /** Gives the bus's Departure, with times in epoch seconds. */
    async stage({ dueIn, ...wanted }) {
      const notice = Math.round(dueIn * (1 + APPROACH_SHARE)) + APPROACH_SECONDS;
      const call = nextSuitableCall(wanted, notice);
      await waitUntil(call.arrives - notice);
      for (;;) {
        const row = await liveRow(wanted.stopId, call);
        const spare = row.expectedTime - clock.now() - dueIn;
        if (spare <= 0) {
          fleet.change(call.run.key, retimed(call, clock.now(), row.expectedTime));
          return row;
        }
        // The last few seconds pass with no poll, which could make the prediction overshoot.
        if (spare <= SETTLE_SECONDS) clock.advance(spare);
        else await passTime(jobs, Math.ceil(spare / 3));
      }
    },

    async loseSignal({ tripId }) {
      const { key } = await runOf(tripId);
      fleet.change(key, { silence: { from: clock.now(), to: Infinity } });
    },

    async cancel({ tripId }) {
      const { key, signsOff } = await runOf(tripId);
      fleet.change(key, { cancelled: true });
      const timetable = await timetables.current();
      while (clock.now() < signsOff) {
        await passTime(jobs, SETTLE_SECONDS);
        const { trip } = await boards.journey({ timetable, tripId, now: clock.now() });
        if (trip.state === 'cancelled') return;
      }
      throw notFound('cancellation before the trip ended');
    },

    reachStop: ({ tripId, seq }) =>
      driveUntil(tripId, (run) => callOf(run, seq).arrives + REPORT_DELAY_SECONDS),
    passStop: ({ tripId, seq }) =>
      driveUntil(tripId, (run) => callOf(run, seq).leaves + CLEAR_OF_STOP_SECONDS),
    finish: ({ tripId }) => driveUntil(tripId, (run) => run.signsOff),
  };
}
