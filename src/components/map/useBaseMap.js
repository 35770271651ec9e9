import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { MINUTE_MS } from '../../format/time';
import { useIsForeground } from '../../hooks/useIsForeground';
import { plainStyle } from '../../services/plainBaseMap';
import { withShelves } from './mapLayers';

const PLAIN = { style: plainStyle };
const RETRY_MS = MINUTE_MS;

// The ground under the pins and lines: plain until the base map's style arrives, or if it never does.
export function useBaseMap() {
  const { baseMap, serverClock } = useServices();
  const msToRenewal = ({ state: { data } }) =>
    data?.renewAt === undefined ? Infinity : data.renewAt - serverClock.now();

  const { data = PLAIN } = useQuery({
    queryKey: ['baseMap'],
    queryFn: async () => baseMap.getStyle(),
    enabled: useIsForeground(),
    gcTime: Infinity,
    structuralSharing: false,
    staleTime: (query) => (msToRenewal(query) > 0 ? Infinity : 0),
    refetchInterval: (query) =>
      query.state.data ? Math.max(msToRenewal(query), RETRY_MS) : RETRY_MS,
  });
  return useMemo(() => ({ ...data, style: withShelves(data.style) }), [data]);
}
