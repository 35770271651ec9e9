// Decides which journey a report belongs to. A claim, `{ journey, track }`, is a vehicle's having
// lately reported on a journey.
import { metresBetween } from '../../../geo/distance.js';
import { MINUTE } from '../../../time/london.js';
import { OLDEST_REPORT_SECONDS } from '../limits.js';
import { isRunBy, tidyLine } from '../matching/lines.js';
import { isListed } from '../matching/runs.js';
import { journeyFor } from './journeys.js';
import { reachIn } from './plausibility.js';

// Large operators reuse a fleet number at depots further apart than this.
const SAME_TOWN_METRES = 10_000;

export function addClaim(claims, journey, track) {
  if (!track.vehicle) return;
  if (!claims.has(track.vehicle)) claims.set(track.vehicle, []);
  claims.get(track.vehicle).push({ journey, track });
}

/** Recent tracks by vehicle reference, which several operators may share. */
export function recentClaims(journeys, now) {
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

export function journeyOf(fleet, claims, report) {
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

/** Ends a bus's earlier journeys once it names another. `reported` holds this poll's tracks. */
export function leaveOthers(claims, reported, report, journey) {
  if (!report.feedTripId && !report.originTime) return;
  const isCertain = journey && isListed(journey.run);
  const operator = report.operator ?? journey?.run.route.operatorCode;
  for (const claim of claims.get(report.vehicle) ?? []) {
    if (claim.journey === journey || claim.track.latest.at >= report.at) continue;
    if (!isCertain && reported.has(claim.track)) continue;
    if (isSameBus(claim, report, operator)) claim.track.leftForAnother = true;
  }
}
