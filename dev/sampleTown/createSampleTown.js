import { londonDay } from '../../functions/src/time/london.js';
import { createFleet } from './buses/createFleet.js';
import { standingNotices } from './buses/standingNotices.js';
import { busTables } from './formats/busTables.js';
import { toGtfsZip } from './formats/files.js';
import { naptanCsv } from './formats/naptan.js';
import { localitiesCsv, openNamesZip } from './formats/places.js';
import { gtfsRealtime, siriVehicles } from './formats/positions.js';
import { siriCancellations, siriDisruptions } from './formats/situations.js';
import { metroFeeds, metroTables } from './metro/index.js';
import { railwayFeeds, railwayTables } from './railway/index.js';

// The timetables begin yesterday, whose night services may still be running.
const yesterday = (now) => londonDay(now) - 1;

/** The town as a feed `source`. Changing its `fleet` or `extraNotices` changes what it serves. */
export function createSampleTown(startedAt) {
  const fleet = createFleet();
  const notices = standingNotices(londonDay(startedAt));
  const extraNotices = new Map();

  const source = {
    busTimetable: ({ now }) => toGtfsZip(busTables(yesterday(now)), metroTables(yesterday(now))),
    railTimetable: ({ now }) => toGtfsZip(railwayTables(yesterday(now))),
    stops: naptanCsv,
    localities: localitiesCsv,
    openNames: openNamesZip,
    busRealtime: ({ now }) => gtfsRealtime(fleet.reports(now), now),
    busSiri: ({ now }) => siriVehicles(fleet.reports(now), now),
    busDisruptions: ({ now }) => siriDisruptions([...notices, ...extraNotices.values()], now),
    busCancellations: ({ now }) => siriCancellations(fleet.cancellations(now), now),
    ...railwayFeeds,
    ...metroFeeds,
  };

  /** Undoes every change, and says whether there was one. */
  function reset() {
    const wasChanged = fleet.changes.size + extraNotices.size > 0;
    fleet.changes.clear();
    extraNotices.clear();
    return wasChanged;
  }

  return { source, fleet, extraNotices, reset };
}
