import { useEarlierAnswer } from '../../hooks/useEarlierAnswer';
import { useServerQuery } from '../../hooks/useServerQuery';
import { ROUNDING_METRES } from '../../services/coarsePositions';
import { useFavouriteStopIds } from '../favourites/favouritesStore';
import { useRiderLocation } from '../location/LocationProvider';

// The server reads its feeds once a minute.
const REFRESH_MS = 60_000;
const NEARBY_METRES = 5000;

function useAlertList(options) {
  return useServerQuery({ path: '/alerts', everyMs: REFRESH_MS, keepPrevious: true, ...options });
}

export function useStopAlerts(stopId) {
  return useAlertList({ params: { stopIds: [stopId] } });
}

// The copy in the list that was tapped lacks only the stops, so it opens at once, and offline.
export function useAlert(alertId) {
  const query = useServerQuery({
    path: `/alerts/${encodeURIComponent(alertId)}`,
    everyMs: REFRESH_MS,
  });
  const { found, receivedAt } = useEarlierAnswer(({ alerts }) =>
    alerts?.find(({ id }) => id === alertId),
  );
  if (query.data || !found) return query;
  return { ...query, data: { alert: found }, updatedAt: receivedAt };
}

// The alerts at the rider's favourites and around them. `queries` has those that could be asked.
export function useRiderAlerts() {
  const { position } = useRiderLocation();
  const stopIds = useFavouriteStopIds();
  const hasFavourites = stopIds.length > 0;
  const favourites = useAlertList({
    params: { stopIds },
    enabled: hasFavourites,
    saveAs: 'alerts.favourites',
  });
  const nearby = useAlertList({
    params: {
      lat: position?.lat,
      lon: position?.lon,
      radius: NEARBY_METRES + ROUNDING_METRES,
    },
    enabled: Boolean(position),
    saveAs: 'alerts.nearby',
  });
  return {
    favourites: (hasFavourites && favourites.data?.alerts) || [],
    nearby: (position && nearby.data?.alerts) || [],
    queries: [hasFavourites && favourites, position && nearby].filter(Boolean),
  };
}
