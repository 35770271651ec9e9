const RANKS = { info: 1, warning: 2, severe: 3 };

export const rankOf = (severity) => RANKS[severity] ?? 0;

/** Either may be undefined. */
export const worseOf = (a, b) => (rankOf(b) > rankOf(a) ? b : a);
