export const PICKS_UP = 1;
export const SETS_DOWN = 2;
export const TIMING_POINT = 4;
