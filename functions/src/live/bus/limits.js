import { MINUTE } from '../../time/london.js';

export const POLL_SECONDS = 15;
// A report, or a feed's last good answer, counts as live for this long.
export const LIVE_SECONDS = 2 * MINUTE;
export const LATE_SECONDS = MINUTE;
export const MARKER_SECONDS = 5 * MINUTE;
// How long a row outlasts its time when its bus went silent, and when it never reported.
export const SIGNAL_LOST_SECONDS = 5 * MINUTE;
export const NO_SIGNAL_SECONDS = 3 * MINUTE;
// An old report is not live, but it still tells which stops are passed and how late the bus was.
export const OLDEST_REPORT_SECONDS = 15 * MINUTE;
