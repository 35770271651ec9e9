import pointInPolygon from 'point-in-polygon';

// A line through the surrounding seas, as [lon, lat], clockwise from beyond Scilly. Every British
// island and pier lies inside it; Ireland, Man, the Channel Islands and France lie outside.
// prettier-ignore
const BRITISH_WATERS = [
  [-6.8, 49.7], [-5.9, 51.8], [-5.2, 52.6], [-5.1, 53.6], [-4.0, 53.95], [-4.0, 54.45],
  [-4.45, 54.55], [-5.15, 54.5], [-5.5, 55.0], [-5.95, 55.25], [-6.15, 55.45], [-6.9, 55.6],
  [-9.0, 57.0], [-9.0, 58.5], [-2.0, 61.1], [-0.3, 61.1], [-0.5, 56.0], [2.2, 53.0],
  [2.0, 51.5], [1.5, 51.0], [1.0, 50.65], [-2.0, 50.2], [-5.0, 49.7],
];

export const inBritain = ({ lat, lon }) => pointInPolygon([lon, lat], BRITISH_WATERS);
