import { boundsOf, centreOf, cornersAround } from './geometry';

const GREAT_BRITAIN = [-7.6, 49.9, 1.8, 58.7];
// However close together the places are, the streets round them stay in view.
const CLOSEST_VIEW_METRES = 130;
// Room for whatever is drawn at the very edge of the places.
export const MARGINS = {
  pin: { top: 24, bottom: 24, side: 32 },
  label: { top: 44, bottom: 28, side: 56 },
  vehicle: { top: 44, bottom: 60, side: 64 },
};
const SMALLEST_WINDOW = 40;

// `covered` is how much of the map's top and bottom other things hide, in points.
export function viewOf(places, covered, margin) {
  const padding = {
    top: Math.round(covered.top) + margin.top,
    bottom: Math.round(covered.bottom) + margin.bottom,
    left: margin.side,
    right: margin.side,
  };
  if (places.length === 0) return { bounds: GREAT_BRITAIN, padding, isCountry: true };
  const closest = cornersAround(centreOf(boundsOf(places)), CLOSEST_VIEW_METRES);
  return { bounds: boundsOf([...places, ...closest]), padding };
}

export function hasRoomFor({ padding }, height) {
  return height - padding.top - padding.bottom >= SMALLEST_WINDOW;
}

export function uncoveredBounds([west, south, east, north], covered, height) {
  const degreesAPoint = (north - south) / height;
  return [west, south + covered.bottom * degreesAPoint, east, north - covered.top * degreesAPoint];
}
