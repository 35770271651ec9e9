import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { hasRoomFor } from './mapView';

const MOVE_MS = 700;

// Moves the camera whenever the numbers in `view` change. A null view leaves it to the rider.
export function useMapCamera(view, height) {
  const canvas = useRef(null);
  const hasShownPlaces = useRef(false);
  const [isReady, setReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const wanted = useIsFocused() && view && hasRoomFor(view, height) ? JSON.stringify(view) : null;

  useEffect(() => {
    if (!isReady || !wanted) return;
    const { bounds, padding, isCountry } = JSON.parse(wanted);
    // Flying down from the whole country would load every zoom's tiles on the way.
    const duration = hasShownPlaces.current && !isMotionReduced ? MOVE_MS : 0;
    canvas.current.show({ bounds, padding }, duration);
    hasShownPlaces.current = !isCountry;
  }, [isReady, wanted, height, isMotionReduced]);

  return { canvas, isReady, onReady: () => setReady(true) };
}
