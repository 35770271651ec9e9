import { useMemo, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { areaOf } from './nearbyModel';

const SETTLE_MS = 300;

// The area follows the rider until the map is panned, and then follows the map.
export function useMapArea(position) {
  const [panned, setPanned] = useState(null);
  const onViewChange = useDebouncedCallback(
    (bounds) => setPanned((last) => last && { bounds }),
    SETTLE_MS,
  );
  const bounds = panned?.bounds;

  return {
    area: useMemo(() => areaOf(position, bounds), [position, bounds]),
    isPanned: Boolean(panned),
    onViewChange,
    onPan() {
      onViewChange.cancel();
      setPanned((last) => last ?? {});
    },
    returnToRider: () => setPanned(null),
  };
}
