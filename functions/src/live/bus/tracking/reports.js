// Decides which journey each report belongs to, and moves that journey's track.
import { detach } from '../../../feeds/csv.js';
import { inBritain } from '../../../geo/coverage.js';
import { metresBetween } from '../../../geo/distance.js';
import { MINUTE } from '../../../time/london.js';
import { LIVE_SECONDS } from '../limits.js';
import { isRunBy, tidyLine } from '../matching/lines.js';
import { isListed } from '../matching/runs.js';
import { learnFromDrive } from '../prediction/learn.js';
import { advanceTrack } from './advance.js';
import { canBeRunning, journeyFor } from './journeys.js';
import { reachIn } from './plausibility.js';
import { newTrack } from './track.js';

// An old report is not live, but it still tells which stops are passed and how late the bus was.
const OLDEST_REPORT_SECONDS = 15 * MINUTE;
const CLOCK_SKEW_SECONDS = 30;
const MAX_CLAIMANTS = 4;
// Large operators reuse a fleet number at depots further apart than this.
const SAME_TOWN_METRES = 10_000;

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

function addClaim(claims, journey, track) {
  if (!track.vehicle) return;
  if (!claims.has(track.vehicle)) claims.set(track.vehicle, []);
  claims.get(track.vehicle).push({ journey, track });
}

/** Recent tracks by vehicle reference, which several operators may share. */
function recentClaims(journeys, now) {
  const claims = new Map();
  for (const journey of journeys.values()) {
    for (const track of journey.tracks) {
      if (track.latest.at >= now - OLDEST_REPORT_SECONDS) addClaim(claims, journey, track);
    }
  }
  return claims;
}

function isSameBus({ journey, track }, report, operator) {
  if (operator && !isRunBy(journey.run.route, operator)) return false;
  const reach = reachIn(Math.abs(report.at - track.latest.at));
  return metresBetween(track.latest, report) <= reach + (operator ? SAME_TOWN_METRES : 0);
}

/** This holds even after an import has given the trip another id. */
const namesSameTrip = ({ track: { named } }, { feedTripId, originTime }) =>
  feedTripId && feedTripId === named.feedTripId && (!originTime || originTime === named.originTime);

/** Keeps a bus on its journey when only the other feed names that in full. */
function carriesOn(claim, report) {
  const { journey, track } = claim;
  const { feedTripId, originTime, line } = report;
  const { named } = track;
  if (!isListed(journey.run) || (feedTripId && named.feedTripId)) return false;
  if (line && tidyLine(line) !== tidyLine(journey.run.route.shortName)) return false;
  const agrees = originTime
    ? originTime === named.originTime
    : !feedTripId && !line && !named.feedTripId && report.at - named.at <= MINUTE;
  return agrees && isSameBus(claim, report, report.operator);
}

function journeyOf(fleet, claims, report) {
  const { schedule } = fleet;
  const known = claims.get(report.vehicle);
  const unchanged = known?.find((claim) => namesSameTrip(claim, report));
  if (unchanged) return unchanged.journey;

  let match = schedule.byFeedTripId(report);
  if (!match) {
    const claim = known?.find((candidate) => carriesOn(candidate, report));
    if (claim) return claim.journey;
    match = schedule.byDeparture(report) ?? schedule.byRoad(report);
  }
  return match && journeyFor(fleet, match);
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
  if (!(report.at <= track.latest?.at)) {
    advanceTrack(track, run, report);
    if (track.droveFrom) learnFromDrive(fleet.history, run, track, track.droveFrom);
  }
  return track;
}

/** Ends a bus's earlier journeys once it names another. */
function leaveOthers(claims, claimed, report, journey) {
  if (!report.feedTripId && !report.originTime) return;
  const isCertain = journey && isListed(journey.run);
  const operator = report.operator ?? journey?.run.route.operatorCode;
  for (const claim of claims.get(report.vehicle) ?? []) {
    if (claim.journey === journey || claim.track.latest.at >= report.at) continue;
    if (!isCertain && claimed.has(claim.track)) continue;
    if (isSameBus(claim, report, operator)) claim.track.leftForAnother = true;
  }
}

/** Applies the reports of each feed, and counts each feed's fresh ones as `{ fresh, matched }`. */
export function applyReports(fleet, deliveries, now) {
  const claims = recentClaims(fleet.journeys, now);
  const claimed = new Set();
  const placed = [];

  const counts = deliveries.map((reports) => {
    const count = { fresh: 0, matched: 0 };
    for (const report of reports) {
      const named = journeyOf(fleet, claims, report);
      const journey = named && canBeRunning(named.run, report.at) ? named : undefined;
      if (journey) claimed.add(follow(fleet, claims, journey, report));
      placed.push({ report, journey });
      if (now - report.at > LIVE_SECONDS) continue;
      count.fresh++;
      if (journey && isListed(journey.run)) count.matched++;
    }
    return count;
  });

  for (const { report, journey } of placed) leaveOthers(claims, claimed, report, journey);
  return counts;
}
