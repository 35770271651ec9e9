import { MINUTE } from '../../../time/london.js';

const SHORT_HOP_METRES = 600;
const CRAWL_SPEED = 4;

export const dwellsAt = ({ arrivals, departures }, seq) =>
  departures[seq] - arrivals[seq] >= MINUTE;

/** Some timetables give a call one time, and hide its wait in the short hop to the next call. */
export function hidesWaitBefore({ arrivals, departures }, stopAlong, seq) {
  const metres = stopAlong[seq] - stopAlong[seq - 1];
  const seconds = arrivals[seq] - departures[seq - 1];
  return metres < SHORT_HOP_METRES && seconds > 2 * MINUTE + metres / CRAWL_SPEED;
}
