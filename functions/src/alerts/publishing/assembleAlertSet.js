import { mode as commonest } from 'd3-array';
import { DAY } from '../../time/london.js';
import { coverageAreaOf } from '../coverage.js';
import { LOOK_AHEAD, periodAt } from '../periods.js';
import { mergeRepeats } from './mergeRepeats.js';
import { packAlertSet } from './packAlertSet.js';

// The set is made at least once a day, and must still be whole if the job then stops for another.
const HORIZON = LOOK_AHEAD + 2 * DAY;

const reachesAnything = ({ reaches }) =>
  reaches.some(
    (reach) => reach.stopIds.length > 0 || reach.areas?.length > 0 || reach.untimetabledMode,
  );

/** A coach line crosses twenty areas whose councils write nothing, so a route counts for one. */
const areasCarriedBy = ({ reaches }) =>
  reaches.flatMap(({ stopIds, areas = [], namesStops }) => {
    const ofStops = stopIds.map(coverageAreaOf);
    return [...areas, ...(namesStops ? ofStops : [commonest(ofStops)])];
  });

/** Where the feed says that stops are, for those that the timetable lacks. */
const feedStopsOf = (notices) =>
  new Map(
    notices.flatMap(({ scopes }) =>
      scopes.flatMap(({ stops = [], mode }) => stops.map((stop) => [stop.id, { mode, ...stop }])),
    ),
  );

/** From each feed's last good reading, makes the set that the API serves. */
export function assembleAlertSet(readings, placer, now) {
  const isAhead = (notice) => periodAt(notice, now)?.from <= now + HORIZON;
  const busAreas = [];

  const placed = readings.flatMap(({ feed, notices, authorAreas }) => {
    const areasOf = new Map(authorAreas);
    const place = (notice) => placer.place({ ...notice, feed }, areasOf.get(notice.author));
    if (feed !== 'busDisruptions') return notices.filter(isAhead).map(place);
    // One that is over or withdrawn still shows that somebody writes for its area.
    const all = notices.map(place);
    busAreas.push(
      all.flatMap(areasCarriedBy),
      all.flatMap(({ author }) => areasOf.get(author)),
    );
    return all.filter(isAhead);
  });

  const alerts = mergeRepeats(placed);
  const shown = alerts.filter(reachesAnything);
  return {
    set: packAlertSet(shown, { atlas: placer.atlas, feedStops: feedStopsOf(placed) }),
    alerts: shown.length,
    unplaced: alerts.length - shown.length,
    busAreas: [...new Set(busAreas.flat())].filter(Boolean),
  };
}
