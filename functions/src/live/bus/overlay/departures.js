import { SCHEDULED_GRACE_SECONDS, asScheduled } from '../../../boards/scheduled.js';
import { MINUTE } from '../../../time/london.js';
import { LATE_SECONDS, LIVE_SECONDS, NO_SIGNAL_SECONDS, SIGNAL_LOST_SECONDS } from '../limits.js';

// A line counts as tracked across the layover of its only bus.
const TRACKED_LINE_SECONDS = 15 * MINUTE;

export const isLiveAt = (sighting, seq, now) =>
  seq < sighting.liveCalls && now - sighting.fixedAt <= LIVE_SECONDS;

/** How far into the past a board must look, which is as far as its own lines run late. */
export function lookBackAt(stop, snapshot) {
  let seconds = SCHEDULED_GRACE_SECONDS;
  for (const routeId of stop.routeIds) {
    const line = snapshot?.lines.get(routeId);
    if (line) seconds = Math.max(seconds, NO_SIGNAL_SECONDS, line.overstay);
  }
  return seconds;
}

function markTracked(row, sighting, expected, now) {
  const isLive = isLiveAt(sighting, row.seq, now);
  const leaves = isLive ? Math.max(expected, now) : expected;
  const isLate = leaves - row.scheduledTime >= LATE_SECONDS;
  row.vehicleId = sighting.vehicleId;
  row.keepUntil = expected + SIGNAL_LOST_SECONDS;
  if (isLate) row.status = 'delayed';

  if (isLive) {
    row.isRealtime = true;
    row.expectedTime = leaves;
    row.liveUntil = sighting.fixedAt + LIVE_SECONDS;
    row.stopsAway = sighting.stopsAwayFrom(row.seq);
  } else if (isLate) {
    row.note = 'signal_lost';
  } else {
    if (expected <= row.scheduledTime) row.keepUntil = row.scheduledTime + NO_SIGNAL_SECONDS;
    if (now > row.scheduledTime) row.note = 'no_signal';
  }
}

function markSilent(row, line, now) {
  if (now <= row.originTime || now - line.trackedAt > TRACKED_LINE_SECONDS) return;
  row.note = 'no_signal';
  row.keepUntil = row.scheduledTime + NO_SIGNAL_SECONDS;
}

/** A bus that starts further along never came to the stops that it was cancelled at. */
export const hasPassed = (sighting, seq) =>
  seq < sighting.passed && !sighting.cancellation?.seqs?.includes(seq);

/** Turns timetabled calls, in place, into the rows that are still to leave. */
export function toDepartures(calls, snapshot, feed, now) {
  const departures = [];
  for (const call of calls) {
    const row = asScheduled(call);
    const line = snapshot?.lines.get(row.routeId);
    const sighting = line && row.originTime <= line.lastStart && snapshot.find(row.tripId);
    if (sighting && hasPassed(sighting, row.seq)) continue;

    const expected = sighting && sighting.timeAt(row.seq);
    if (sighting && sighting.isCancelledAt(row.seq)) {
      row.status = 'cancelled';
      if (expected > row.scheduledTime) row.keepUntil = expected + SCHEDULED_GRACE_SECONDS;
    } else if (expected) {
      markTracked(row, sighting, expected, now);
    } else if (line && !sighting && feed === 'ok') {
      markSilent(row, line, now);
    }
    if (now <= row.keepUntil) departures.push(row);
  }
  return departures;
}
