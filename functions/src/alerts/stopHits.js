import { affects } from './affects.js';
import { asAlert, isTrailerFor } from './mergeRepeats.js';
import { isListed } from './periods.js';
import { placePostedScope } from './placing/createPlacer.js';
import { isRailStation, isTflStop, isTubeStation } from '../timetable/stopKinds.js';

/** A station's own messages, which may be newer than the published set. */
export function messageHits(set, notices, now) {
  return notices.map((notice) => {
    const reach = placePostedScope(notice.scopes[0]);
    const incident = set.alerts.find(
      (alert) => isTrailerFor(alert, notice) && isListed(alert, now),
    );
    const drawnStops = () => [notice.scopes[0].stop];
    return { reach, alert: incident ?? { ...asAlert(notice), reaches: [reach], drawnStops } };
  });
}

/**
 * The alerts of London lines that the timetable lacks, placed by the rows on a stop's board.
 * At a Tube station of which no line is known, none can be ruled out.
 */
export function roamingHits(set, stop, rows) {
  if (set.roamingHits.length === 0 || !(isTflStop(stop) || isRailStation(stop.id))) return [];
  const isUnknown = isTubeStation(stop.id) && rows.length === 0 && !stop.routeIds?.length;
  return set.roamingHits.filter(({ reach }) =>
    isUnknown ? reach.roaming === 'tube' : rows.some((row) => affects(reach, row)),
  );
}
