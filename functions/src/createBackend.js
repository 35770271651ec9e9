import { createAlertJob } from './alerts/createAlertJob.js';
import { createAlerts } from './alerts/createAlerts.js';
import { createBoards } from './boards/createBoards.js';
import { CALLS_PER_MINUTE } from './config/limits.js';
import { createBusPoller } from './live/bus/createBusPoller.js';
import { createBusTimes } from './live/bus/createBusTimes.js';
import { createLondonTimes } from './live/london/createLondonTimes.js';
import { createRailTimes } from './live/rail/createRailTimes.js';
import { createHttpApp } from './middleware/createHttpApp.js';
import { createPlanner } from './planner/createPlanner.js';
import { alertRoutes } from './routes/alerts.js';
import { healthRoutes } from './routes/health.js';
import { planRoutes } from './routes/plan.js';
import { routeRoutes } from './routes/routes.js';
import { searchRoutes } from './routes/search.js';
import { stopRoutes } from './routes/stops.js';
import { subscriptionRoutes } from './routes/subscriptions.js';
import { tripRoutes } from './routes/trips.js';
import { createSearch } from './search/createSearch.js';
import { importPlaces } from './search/importPlaces.js';
import { createTimetables } from './timetable/createTimetables.js';
import { importTimetable } from './timetable/importTimetable.js';
import { requireEverySource } from './timetable/requireEverySource.js';

/** Wires the three HTTP apps and the jobs to what an entry point hands in. Nothing loads yet. */
export function createBackend({ pushSender, callsPerMinute = CALLS_PER_MINUTE, ...outside }) {
  const timetables = createTimetables(outside);
  const alerts = createAlerts(outside);
  const busTimes = createBusTimes(outside);
  const liveSources = [
    createLondonTimes({ ...outside, busTimes }),
    createRailTimes({ ...outside, onStationMessages: alerts.recordStationMessages }),
    busTimes,
  ];
  const boards = createBoards({ liveSources, alerts });
  const parts = { ...outside, timetables, alerts, liveSources, boards };

  const busPoller = createBusPoller(parts);
  const alertJob = createAlertJob({ ...parts, pushSender });
  const serve = (name, routers) =>
    createHttpApp({ ...outside, routers, callsPerMinute: callsPerMinute[name] });

  return {
    api: serve('api', [
      stopRoutes(parts),
      tripRoutes(parts),
      routeRoutes(parts),
      alertRoutes(parts),
      subscriptionRoutes(parts),
      healthRoutes(parts),
    ]),
    finder: serve('finder', [searchRoutes({ search: createSearch(parts) })]),
    planner: serve('planner', [planRoutes({ ...parts, planner: createPlanner(parts) })]),
    jobs: {
      importTimetable: () => importTimetable(parts),
      importEverySource: () => importTimetable(parts).then(requireEverySource),
      importPlaces: () => importPlaces(parts),
      pollBuses: busPoller.pollOnce,
      pollBusesForAMinute: busPoller.runMinute,
      pollAlerts: alertJob.run,
    },
    timetables,
    boards,
  };
}
