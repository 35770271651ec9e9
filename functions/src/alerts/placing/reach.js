// A reach says where an alert applies, and to what:
//   stopIds, areas     the stops, one by one or as whole ATCO areas
//   services           which departures there; absent for all of them (see ../serving/affects.js)
//   lines              the badges that it adds to the alert
//   namesStops         the author named these very stops, so they are the ones to draw on a map
//   closed             the author says that they are closed
//   mayNotStop         they are closed, or a diversion misses them
//   remote             shown at its stops, but not to everyone near them
//   quiet              never pushed
//   untimetabledMode   TfL's mode, for a line that only a board's live rows can place
import { unique, uniqueBy } from '../unique.js';

export const idsOf = (records) => unique(records.map(({ id }) => id));

export const stopIdsOf = (routes) => unique(routes.flatMap(({ stopIds }) => stopIds));

export const badgeOf = ({ shortName, mode, colour }) => ({ name: shortName, mode, colour });

export const badgesOf = (reaches) =>
  uniqueBy(
    reaches.flatMap((reach) => reach.lines ?? []),
    ({ name }) => name,
  );
