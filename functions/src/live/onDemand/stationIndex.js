const indexes = new WeakMap();

function indexOf(all) {
  const keysOf = ({ id, code, otherIds = [] }) => [...otherIds, id, code].filter(Boolean);
  const byKey = new Map(all.flatMap((station) => keysOf(station).map((key) => [key, station])));
  return {
    all,
    byId: (id) => byKey.get(id),
    // A station known only from NaPTAN has no CRS code.
    byDarwinPlace: ({ crs, tiploc }) => byKey.get(crs) ?? byKey.get(`910G${tiploc}`),
  };
}

/** Every railway, metro and tram station of a timetable, by the names that live feeds use. */
export async function stationIndex(timetable) {
  const all = await timetable.stations();
  if (!indexes.has(all)) indexes.set(all, indexOf(all));
  return indexes.get(all);
}
