const indexes = new WeakMap();

async function load(timetable) {
  const all = await timetable.stations();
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
export function stationIndex(timetable) {
  if (!indexes.has(timetable)) {
    const loading = load(timetable);
    loading.catch(() => indexes.delete(timetable));
    indexes.set(timetable, loading);
  }
  return indexes.get(timetable);
}
