import { tflArrivals, tflStatus } from './tflAnswers.js';

export { metroTables } from './timetable.js';

export const metroFeeds = { tflArrivals, tflStatus, tflStopDisruptions: () => [] };
