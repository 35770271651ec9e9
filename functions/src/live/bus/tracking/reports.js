// Moves each journey's track by the reports that belong to it.
import { detach } from '../../../feeds/csv.js';
import { inBritain } from '../../../geo/coverage.js';
import { LIVE_SECONDS, OLDEST_REPORT_SECONDS } from '../limits.js';
import { isListed } from '../matching/runs.js';
import { learnFromDrive } from '../prediction/learn.js';
import { advanceTrack } from './advance.js';
import { addClaim, journeyOf, leaveOthers, recentClaims } from './claims.js';
import { canBeRunning } from './journeys.js';
import { newTrack } from './track.js';

const CLOCK_SKEW_SECONDS = 30;
const MAX_CLAIMANTS = 4;

/** A report dated after its own file is false, and stays so when the clock catches up with it. */
export function usableReports({ producedAt, reports }, now) {
  const usable = reports.filter(
    (report) =>
      report.at >= now - OLDEST_REPORT_SECONDS &&
      report.at <= producedAt + CLOCK_SKEW_SECONDS &&
      inBritain(report),
  );
  for (const report of usable) report.at = Math.min(report.at, producedAt);
  return usable;
}

/** A driver who is told to turn short sets an earlier stop as the destination. */
function noteNames(track, { stopIds }, { at, feedTripId, originTime, destinationId }) {
  const { named } = track;
  if (at < named.at || !(feedTripId || originTime)) return;
  if (destinationId && named.destinationId && destinationId !== named.destinationId) {
    const seq = stopIds.lastIndexOf(destinationId);
    track.endsAt = seq > 0 && seq < stopIds.length - 1 ? seq : undefined;
  }
  named.at = at;
  named.feedTripId = feedTripId ?? named.feedTripId;
  named.originTime = originTime ?? named.originTime;
  named.destinationId = destinationId ?? named.destinationId;
}

function follow(fleet, claims, journey, report) {
  const { run, tracks } = journey;
  let track = tracks.find(({ vehicle }) => vehicle === report.vehicle);
  if (!track) {
    if (tracks.length === MAX_CLAIMANTS) tracks.pop();
    track = newTrack(report.vehicle && detach(report.vehicle));
    tracks.push(track);
    addClaim(claims, journey, track);
  }
  noteNames(track, run.path, report);
  if (!track.latest || report.at > track.latest.at) {
    advanceTrack(track, run, report);
    if (track.droveFrom) learnFromDrive(fleet.history, run, track, track.droveFrom);
  }
  return track;
}

/** Applies the reports of each feed, and counts each feed's fresh ones as `{ fresh, matched }`. */
export function applyReports(fleet, reportsByFeed, now) {
  const claims = recentClaims(fleet.journeys, now);
  const reported = new Set();
  const assigned = [];

  const counts = reportsByFeed.map((reports) => {
    const count = { fresh: 0, matched: 0 };
    for (const report of reports) {
      const named = journeyOf(fleet, claims, report);
      const journey = named && canBeRunning(named.run, report.at) ? named : undefined;
      if (journey) reported.add(follow(fleet, claims, journey, report));
      assigned.push({ report, journey });
      if (now - report.at > LIVE_SECONDS) continue;
      count.fresh++;
      if (journey && isListed(journey.run)) count.matched++;
    }
    return count;
  });

  for (const { report, journey } of assigned) leaveOthers(claims, reported, report, journey);
  return counts;
}
