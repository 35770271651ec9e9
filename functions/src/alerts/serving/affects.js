import { lineKey } from '../wording.js';

function isNamedIn(wording, { routeShortName, operatorName, headsign = '' }) {
  // Half the trains at a station may be bound for the same London terminus.
  const names = [routeShortName, operatorName, !headsign.startsWith('London') && headsign];
  const text = wording.toLowerCase();
  return names.some((name) => name?.length > 2 && text.includes(name.toLowerCase()));
}

/** Whether a reach is about this departure or trip, given that it is at one of the reach's stops. */
export function affects({ services }, row, isTimetabled = true) {
  if (!services || services.mode === row.mode) return true;
  const { routeIds, lineKeys, operatorCodes, wording } = services;
  return Boolean(
    routeIds?.includes(row.routeId) ||
    (lineKeys?.length > 0 && lineKeys.includes(lineKey(row.routeShortName))) ||
    // Nothing says which way a train goes that the timetable lacks.
    (!isTimetabled && operatorCodes?.includes(row.operatorCode)) ||
    (wording && isNamedIn(wording, row)),
  );
}
