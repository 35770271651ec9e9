import { useEffect, useMemo, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useIsForeground } from '../../hooks/useIsForeground';

// Indoors, or with the phone's location switched off, a watch can stay silent for ever.
const FIX_TIMEOUT_MS = 15_000;
// After this long away from the app, the rider may be in another town.
const LONGEST_ABSENCE_MS = 5 * 60_000;
const NO_FIX_YET = { position: null, failed: false };

export function useWatchedPosition({ isAllowed, precise }) {
  const { location, clock } = useServices();
  const isForeground = useIsForeground();
  const [fix, setFix] = useState(NO_FIX_YET);
  const [attempt, setAttempt] = useState(0);
  const promptedAttempt = useRef();

  useEffect(() => {
    if (!isAllowed) return undefined;
    if (!isForeground) {
      const leftAt = clock.now();
      return () => clock.now() - leftAt > LONGEST_ABSENCE_MS && setFix(NO_FIX_YET);
    }
    const fail = () => setFix((last) => (last.position ? last : { position: null, failed: true }));
    const timer = setTimeout(fail, FIX_TIMEOUT_MS);
    // Android's "turn on location" dialog sends the app to the background, which restarts the watch.
    // Asking at every start would give a rider who says no the same dialog for ever.
    const mayPrompt = promptedAttempt.current !== attempt;
    promptedAttempt.current = attempt;
    const stop = location.watch(
      { precise, mayPrompt },
      (position) => setFix({ position, failed: false }),
      fail,
    );
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [location, clock, isAllowed, isForeground, precise, attempt]);

  return useMemo(() => {
    function retry() {
      setFix((last) => ({ ...last, failed: false }));
      setAttempt((count) => count + 1);
    }
    return { ...(isAllowed ? fix : NO_FIX_YET), retry };
  }, [isAllowed, fix]);
}
