// A reach says where an alert applies, and to what:
//   stopIds, areas   the stops, one by one or as whole ATCO areas
//   services         which departures there; absent for all of them (see ../affects.js)
//   lines            the badges that it adds to the alert
//   focal            the author named these very stops, so they are the ones to draw on a map
//   closed, mayNotStop
//   remote           shown at its stops, but not to everyone near them
//   quiet            never pushed

export const idsOf = (records) => [...new Set(records.map(({ id }) => id))];

export const stopIdsOf = (routes) => [...new Set(routes.flatMap(({ stopIds }) => stopIds))];

export const badgeOf = ({ shortName, mode, colour }) => ({ name: shortName, mode, colour });
