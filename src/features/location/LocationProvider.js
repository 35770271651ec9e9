import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useLocationPermission } from './useLocationPermission';
import { useWatchedPosition } from './useWatchedPosition';

const LocationContext = createContext(null);

// One watch serves every screen. It is precise for as long as any of them asks for that.
export function LocationProvider({ children }) {
  const [preciseCount, setPreciseCount] = useState(0);
  const access = useLocationPermission();
  const fix = useWatchedPosition({
    isAllowed: access?.permission === 'granted',
    precise: preciseCount > 0,
  });
  const value = useMemo(() => ({ rider: { ...access, ...fix }, setPreciseCount }), [access, fix]);
  return access ? <LocationContext value={value}>{children}</LocationContext> : null;
}

export function useRiderLocation({ precise = false } = {}) {
  const { rider, setPreciseCount } = useContext(LocationContext);
  useEffect(() => {
    if (!precise) return undefined;
    setPreciseCount((count) => count + 1);
    return () => setPreciseCount((count) => count - 1);
  }, [precise, setPreciseCount]);
  return rider;
}
