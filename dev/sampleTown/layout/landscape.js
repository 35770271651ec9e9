import { range } from './lattice.js';

const riverAt = (u) => -4.6 + 0.9 * Math.sin(u / 2.6 + 1.2) + 0.6 * Math.sin(u / 6.1);

export const river = {
  name: 'River Wend',
  course: range(-160, 185, 0.25).map((u) => [u, riverAt(u)]),
};

export const blocksFromRiver = ([u, v]) => Math.abs(v - riverAt(u));

const ground = (kind, name, west, south, east, north) => ({ kind, name, west, south, east, north });

/** Open ground, which side streets go around. */
export const grounds = [
  ground('park', 'Castle Gardens', -1, 2, 2, 4),
  ground('park', 'Victoria Park', 6, 1, 10, 5),
  ground('park', 'Abbey Fields', -10, -3, -6, -1),
  ground('park', 'Cricket Ground', 5, -8, 8, -6),
  ground('park', 'Beacon Common', -9, 11, -4, 16),
  ground('park', 'Highcroft Woods', 1, 15, 6, 21),
  ground('park', 'Jubilee Park', 0, -17, 4, -13),
  ground('park', 'Westmoor Rec', -22, 1, -18, 4),
  ground('park', 'Eastfield Green', 16, 1, 19, 3),
  ground('park', 'Priory Woods', -11, -22, -7, -15),
  ground('park', 'Eastwell Copse', 27, 7, 35, 13),
  ground('campus', 'University of Wendbury', -25, 15, -20, 19),
  ground('campus', 'Royal Infirmary', 17, 19, 21, 22),
];

export const ponds = [
  { centre: [8.8, 2], radius: 0.6 },
  { centre: [-7.6, 12.2], radius: 0.7 },
  { centre: [1.1, -16], radius: 0.5 },
];

export const isOpenGround = ([u, v]) =>
  grounds.some(({ west, south, east, north }) => u > west && u < east && v > south && v < north);
