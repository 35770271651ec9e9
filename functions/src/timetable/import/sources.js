// How each source is read, and how a reading is judged: it must not be empty, and by each measure
// of `sizeOf` it must have `leastShare` of the reading before.
import { max } from 'd3-array';
import { downloadStream, withDownloadedFile } from '../../feeds/download.js';
import { readGtfs } from '../../feeds/gtfs/readGtfs.js';
import { readNaptan } from '../../feeds/naptan.js';
import { countDays, daysBetween } from '../daySets.js';

const LEAST_SHARE_OF_TRIPS = 0.65;
const LEAST_SHARE_OF_STOPS = 0.9;

export const endTimeOf = ({ trips, patterns, offsets }, trip) =>
  trips.start[trip] +
  offsets[trips.arrivals[trip] + patterns[trips.pattern[trip]].stops.length - 1];

function weekOfService({ services, trips, patterns, firstDay }, fromDay) {
  const week = daysBetween(firstDay, fromDay, fromDay + 6);
  const runs = services.map((days) => countDays(days & week));
  const size = { trips: 0, calls: 0 };
  trips.service.forEach((service, trip) => {
    size.trips += runs[service];
    size.calls += runs[service] * patterns[trips.pattern[trip]].stops.length;
  });
  return size;
}

const timetableSource = ({ isRail, ...limits }) => ({
  read: (feed, options) =>
    withDownloadedFile(feed, limits, (file) => readGtfs(file, { ...options, isRail })),
  isEmpty: ({ patterns }) => patterns.length === 0,
  sizeOf: weekOfService,
  leastShare: LEAST_SHARE_OF_TRIPS,
  lastEndOf: (schedule) => max(schedule.trips.start.keys(), (trip) => endTimeOf(schedule, trip)),
});

// The time-outs together leave half of the function's 1,800 s for the work itself.
export const SOURCES = {
  busTimetable: timetableSource({ timeoutSeconds: 600, maxBytes: 3e9 }),
  railTimetable: timetableSource({ isRail: true, timeoutSeconds: 120, maxBytes: 300e6 }),
  stops: {
    read: (feed, { skipped }) =>
      readNaptan(downloadStream(feed, { timeoutSeconds: 180, maxBytes: 400e6 }), skipped),
    isEmpty: ({ stops }) => stops.length === 0,
    sizeOf: ({ stops }) => ({ stops: stops.length }),
    leastShare: LEAST_SHARE_OF_STOPS,
  },
};
