import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { hasRoomFor } from './mapView';

const MOVE_MS = 700;

// Moves the camera whenever the numbers in `view` change. A null view leaves it to the rider.
export function useMapCamera(view, height) {
  const canvas = useRef(null);
  const [isReady, setReady] = useState(false);
  const duration = useReducedMotion() ? 0 : MOVE_MS;
  const wanted = useIsFocused() && view && hasRoomFor(view, height) ? JSON.stringify(view) : null;

  useEffect(() => {
    if (isReady && wanted) canvas.current.show(JSON.parse(wanted), duration);
  }, [isReady, wanted, height, duration]);

  return { canvas, onReady: () => setReady(true) };
}
