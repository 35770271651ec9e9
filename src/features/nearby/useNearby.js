import { useMemo } from 'react';
import { MINUTE_MS } from '../../format/time';
import { useServerQuery } from '../../hooks/useServerQuery';
import { BOARD_REFRESH_MS } from '../departures/useBoard';
import { ASKING_METRES, routesIn, stopsIn } from './nearbyModel';

const NONE = [];

// While a new area loads, what it shares with the last one stays on show. Sharing nothing is not
// the same as having nothing, so it then counts as unanswered.
function withRows(query, rows) {
  const isOutside = query.error?.code === 'outside_coverage';
  const isAnswered = Boolean(rows) && !isOutside && (rows.length > 0 || !query.isPrevious);
  return {
    ...query,
    data: isAnswered ? query.data : undefined,
    rows: isAnswered ? rows : NONE,
    isOutside,
  };
}

export function useNearbyStops(area) {
  const around = area && { lat: area.origin.lat, lon: area.origin.lon, radius: ASKING_METRES };
  const query = useServerQuery({
    path: '/stops',
    params: area?.bounds ? { bbox: area.bounds } : around,
    enabled: Boolean(area),
    everyMs: BOARD_REFRESH_MS,
    keepPrevious: true,
  });
  const stops = query.data?.stops;
  return withRows(
    query,
    useMemo(() => area && stops && stopsIn(area, stops), [area, stops]),
  );
}

export function useNearbyRoutes(area) {
  const query = useServerQuery({
    path: '/routes',
    params: { near: area.origin, radius: ASKING_METRES },
    staleMs: 10 * MINUTE_MS,
    keepPrevious: true,
  });
  const routes = query.data?.routes;
  return withRows(
    query,
    useMemo(() => routes && routesIn(area, routes), [area, routes]),
  );
}
