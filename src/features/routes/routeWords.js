// Where a route goes in each direction. A circular or one-way route has a single destination.
export function destinationsOf({ directions }) {
  const names = [...new Set(directions.map(({ headsign }) => headsign))];
  return names.length > 1 ? names.join(' – ') : `To ${names[0]}`;
}
