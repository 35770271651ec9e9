import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useIsForeground } from '../../hooks/useIsForeground';

const UNANSWERED = { status: 'undetermined', canAskAgain: true };

// Undefined until the phone has been asked.
export function useLocationPermission() {
  const { location } = useServices();
  const isForeground = useIsForeground();
  const [answer, setAnswer] = useState();

  // The rider may have changed it in system settings while the app was away.
  useEffect(() => {
    if (isForeground) location.getPermission().then(setAnswer, () => setAnswer(UNANSWERED));
  }, [location, isForeground]);

  return useMemo(() => {
    if (!answer) return undefined;
    async function request() {
      const next = await location.requestPermission().catch(() => answer);
      setAnswer(next);
      return next.status;
    }
    return {
      permission: answer.status,
      request,
      enable: answer.canAskAgain ? request : () => location.openSettings(),
    };
  }, [answer, location]);
}
