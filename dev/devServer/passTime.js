const SECONDS_BETWEEN_POLLS = 30;
const MOST_POLLS = 40;

/** Longer than the functions keep live times, so that the next answer shows what has changed. */
export const SETTLE_SECONDS = 15;

/** Moves the clock on at once, running the polling jobs along the way. */
export async function passTime(jobs, seconds) {
  const polls = Math.min(Math.max(Math.ceil(seconds / SECONDS_BETWEEN_POLLS), 1), MOST_POLLS);
  await jobs.pollAfter(seconds - (polls - 1) * SECONDS_BETWEEN_POLLS);
  for (let poll = 1; poll < polls; poll++) await jobs.pollAfter(SECONDS_BETWEEN_POLLS);
}
