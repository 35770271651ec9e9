/** A clock that stands still until it is set, or slept on. */
export function createManualClock(start) {
  let instant = start;
  return {
    now: () => instant,
    set(to) {
      instant = to;
    },
    async sleep(seconds) {
      instant += seconds;
    },
  };
}
