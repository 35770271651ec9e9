/**
 * Gives `waitAfter(failures, retryAfter?)`, in seconds: one of `waits` for each failure in a row,
 * the last for ever, or what the other side asked for if that is longer, up to `mostAsked`.
 */
export const backOffBy =
  (waits, mostAsked = 0) =>
  (failures, retryAfter = 0) =>
    Math.max(waits[failures - 1] ?? waits.at(-1), Math.min(retryAfter, mostAsked));
