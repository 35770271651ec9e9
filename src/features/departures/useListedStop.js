import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

// The stop as Nearby or Search listed it, so that its board has a name before it loads.
export function useListedStop(stopId) {
  const queryClient = useQueryClient();
  const [stop] = useState(() =>
    queryClient
      .getQueriesData({ queryKey: ['server'] })
      .flatMap(([, answer]) => answer?.body.stops ?? answer?.body.results ?? [])
      .find(({ id, mode }) => id === stopId && mode),
  );
  return stop;
}
