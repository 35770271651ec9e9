import { MINUTE } from '../time/london.js';

// Streets are longer than the straight line between two points.
const DETOUR = 1.3;
const METRES_PER_MINUTE = 80;
const SAME_PLACE_METRES = 15;

/** The likely length of a walk between points that are this far apart. */
export const walkMetres = (straightMetres) => Math.round(straightMetres * DETOUR);

/** Rounded up to a minute, so that the times a rider reads add up. */
export const walkSeconds = (straightMetres) =>
  straightMetres < SAME_PLACE_METRES
    ? 0
    : Math.ceil(walkMetres(straightMetres) / METRES_PER_MINUTE) * MINUTE;
