import { noteCoverage } from '../coverage.js';
import { POSITION_FEEDS } from '../feedNames.js';
import { updateForecasts } from '../prediction/forecasts.js';
import { createHistory } from '../prediction/history.js';
import { notePlates } from '../published/plates.js';
import { applyCancellations } from '../tracking/cancellations.js';
import { forgetOldJourneys } from '../tracking/journeys.js';
import { applyReports, usableReports } from '../tracking/reports.js';

/** What the poller holds in memory. */
export const newFleet = () => ({
  schedule: undefined,
  journeys: new Map(),
  plates: new Map(),
  history: createHistory(),
});

export const newStatus = () => ({ feeds: {}, areas: {}, shards: {} });

/** Works one reading of the feeds into the fleet, and into the status that boards go by. */
export function applyPoll(fleet, status, { positions, cancellations }, now) {
  const reportsByFeed = positions.map((delivery) => usableReports(delivery, now));
  notePlates(fleet.plates, reportsByFeed.flat(), now);

  if (fleet.schedule) {
    const counts = applyReports(fleet, reportsByFeed, now);
    if (cancellations) applyCancellations(fleet, cancellations, now);
    updateForecasts(fleet, now);
    forgetOldJourneys(fleet.journeys, now);

    // Both feeds carry the same buses, so the share is that of the one that leads.
    const { fresh = 0, matched = 0 } = counts.find((count) => count.fresh > 0) ?? {};
    const matchedShare = fresh > 0 ? Number((matched / fresh).toFixed(3)) : null;
    status.buses = { reporting: fresh, matched, matchedShare };
  }

  noteCoverage(status.areas, fleet, positions);
  status.positionsAt = Math.max(
    ...POSITION_FEEDS.map((name) => status.feeds[name]?.lastSuccess ?? 0),
  );
}
