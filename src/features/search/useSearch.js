import { useDebounce } from 'use-debounce';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useRiderLocation } from '../location/LocationProvider';

const DEBOUNCE_MS = 300;
const LEAST_CHARACTERS = 2;
const STALE_MS = 60_000;

const openingOf = (text) => text.slice(0, LEAST_CHARACTERS).toLowerCase();

export function useSearch(text) {
  const { position } = useRiderLocation();
  const typed = text.trim();
  const [q] = useDebounce(typed, DEBOUNCE_MS);
  const ask = (near, enabled) => ({
    path: '/search',
    params: { q, lat: near?.lat, lon: near?.lon },
    enabled: enabled && q.length >= LEAST_CHARACTERS,
    staleMs: STALE_MS,
  });
  const fromHere = useServerQuery(ask(position, true));
  // The refusal may be for where the rider stands, and one abroad can still look up a British stop.
  const mayBeAbroad = Boolean(position) && fromHere.error?.code === 'outside_coverage';
  const fromNowhere = useServerQuery(ask(undefined, mayBeAbroad));
  const query = mayBeAbroad ? fromNowhere : fromHere;

  // Results stay while the rider types on, but never stand in for a different search.
  const isSameSearch = openingOf(q) === openingOf(typed);
  const data = useLastDefined(isSameSearch ? query.data : undefined, openingOf(typed));
  return {
    ...query,
    data,
    problem: isSameSearch ? query.problem : undefined,
    isTooShort: typed.length < LEAST_CHARACTERS,
  };
}
