import { Router } from 'express';
import { toIso } from '../time/london.js';

export function healthRoutes({ timetables, liveSources, alerts, clock }) {
  return Router().get('/health', async (_request, response) => {
    const [timetable, ...reports] = await Promise.all([
      timetables.current(),
      ...[...liveSources, alerts].map((source) => source.health()),
    ]);
    const feeds = [{ feeds: timetable?.sources ?? {} }, ...reports]
      .flatMap((report) => Object.entries(report.feeds))
      .map(([name, feed]) => [
        name,
        { ...feed, lastSuccess: feed.lastSuccess ? toIso(feed.lastSuccess) : null },
      ]);
    response.json({
      timetable: timetable && {
        importedAt: toIso(timetable.importedAt),
        ageSeconds: clock.now() - timetable.importedAt,
        counts: timetable.counts,
      },
      ...Object.assign({}, ...reports),
      feeds: Object.fromEntries(feeds),
    });
  });
}
