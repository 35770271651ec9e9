// The sizes follow the measurements in docs/performance.md.

export const REGION = 'europe-west2';

export const HTTP_FUNCTIONS = {
  api: { memory: '2GiB', timeoutSeconds: 15, concurrency: 200, maxInstances: 20 },
  finder: { memory: '1GiB', timeoutSeconds: 15, concurrency: 40, maxInstances: 10 },
  planner: { memory: '2GiB', timeoutSeconds: 20, concurrency: 4, maxInstances: 20 },
};

// Each runs the backend's job of its own name, or `job`. The bus timetable is exported at about 03:00.
export const SCHEDULED_FUNCTIONS = {
  importTimetable: {
    job: 'importEverySource',
    schedule: '15 4 * * *',
    memory: '8GiB',
    timeoutSeconds: 1800,
    retryCount: 2,
  },
  importPlaces: { schedule: '0 5 * * *', memory: '4GiB', timeoutSeconds: 1800, retryCount: 1 },
  pollBuses: {
    job: 'pollBusesForAMinute',
    schedule: '* * * * *',
    memory: '2GiB',
    timeoutSeconds: 90,
  },
  pollAlerts: { schedule: '* * * * *', memory: '1GiB', timeoutSeconds: 300 },
};
