import { useEarlierAnswer } from '../../hooks/useEarlierAnswer';

// The stop as an earlier screen gave it, so that the next has its name at once.
export function useListedStop(stopId) {
  const isWanted = (stop) => stop?.id === stopId && stop.mode;
  return useEarlierAnswer(({ stops, results, stop }) => (stops ?? results ?? [stop]).find(isWanted))
    .found;
}
