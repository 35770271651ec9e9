export const TOWN_NAME = 'Wendbury';

const town = (name, centre, radius) => ({ name, centre, radius, parent: '' });
const suburb = (...details) => ({ ...town(...details), parent: TOWN_NAME });

/** Each is built up for `radius` blocks around its `centre`. */
export const districts = [
  town(TOWN_NAME, [0, 0], 15),
  suburb('Westmoor', [-22, -1], 8),
  suburb('Eastfield', [20, -1], 7),
  suburb('Beacon Hill', [-2, 19], 7),
  suburb('Southfields', [-2, -19], 7),
  suburb('Highcroft', [13, 18], 8),
  suburb('College Green', [-17, 12], 7),
  suburb('Priory Park', [-16, -16], 8),
  suburb('Foundry End', [13, -18], 8),
  town('Eastwell', [37, 2], 6),
  town('Market Averley', [-150, 3], 6),
  town('Stoke Hallow', [-75, 3], 4),
  town('Thorpe Lacey', [100, 3], 4),
  town('Kingsmere', [175, 3], 6),
].map((district, index) => ({
  ...district,
  code: `N0099${String(index + 1).padStart(3, '0')}`,
  postcodeDistrict: `WB${index + 1}`,
}));

const remoteness = ([u, v], { centre, radius }) =>
  Math.hypot(u - centre[0], v - centre[1]) / radius;

export const districtAt = (place) =>
  districts.reduce((best, next) =>
    remoteness(place, next) < remoteness(place, best) ? next : best,
  );

export const isBuiltUp = (place) => remoteness(place, districtAt(place)) <= 1;
