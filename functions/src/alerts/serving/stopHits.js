import { isRailStation, isTflStop, isTubeStation } from '../../timetable/stopKinds.js';
import { isListed } from '../periods.js';
import { placePostedScope } from '../placing/postedScope.js';
import { asAlert, isSignpostedBy } from '../publishing/mergeRepeats.js';
import { affects } from './affects.js';

/** A station's own messages, which may be newer than the published set. */
export function messageHits(set, notices, now) {
  return notices.map((notice) => {
    const reach = placePostedScope(notice.scopes[0]);
    const incident = set.alerts.find(
      (alert) => isSignpostedBy(alert, notice) && isListed(alert, now),
    );
    const drawnStops = () => [notice.scopes[0].stop];
    return { reach, alert: incident ?? { ...asAlert(notice), reaches: [reach], drawnStops } };
  });
}

/**
 * The alerts of London lines that the timetable lacks, placed by the rows on a stop's board.
 * At a Tube station of which no line is known, none can be ruled out.
 */
export function hitsFromRows(set, stop, rows) {
  if (set.untimetabledHits.length === 0 || !(isTflStop(stop) || isRailStation(stop.id))) return [];
  const isUnknown = isTubeStation(stop.id) && rows.length === 0 && !stop.routeIds?.length;
  return set.untimetabledHits.filter(({ reach }) =>
    isUnknown ? reach.untimetabledMode === 'tube' : rows.some((row) => affects(reach, row)),
  );
}
