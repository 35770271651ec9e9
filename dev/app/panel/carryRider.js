import { create } from 'zustand';
import { rulerAt, toPlace } from '../../../src/components/map/geometry';
import { decodeLine } from '../../../src/components/map/routePath';
import {
  selectActiveItinerary,
  useGuidanceStore,
} from '../../../src/features/guidance/guidanceStore';
import { useDevSettings } from '../devSettings';
import { moveRider } from '../standIns/devLocation';

// Some ten times life speed, in steps too short to skip the 40 m circle around a stop.
const STEP_MS = 500;
const WALKING_STEP_METRES = 8;
const RIDING_STEP_METRES = 35;

export const useCarrier = create(() => ({ timer: null }));

function stepsAlong({ mode, polyline, from }) {
  const coordinates = decodeLine(polyline);
  const ruler = rulerAt(from.lat);
  const stride = mode === 'walk' ? WALKING_STEP_METRES : RIDING_STEP_METRES;
  const length = Math.ceil(ruler.lineDistance(coordinates) / stride) + 1;
  return Array.from({ length }, (_, step) => ruler.along(coordinates, step * stride));
}

export function setRiderDown() {
  clearInterval(useCarrier.getState().timer);
  useCarrier.setState({ timer: null });
}

/** Takes the rider from the start of the leg being guided to the end of its itinerary. */
export function carryRider() {
  const guided = () => selectActiveItinerary(useGuidanceStore.getState());
  const { id, legs } = guided();
  const steps = legs.slice(useGuidanceStore.getState().session.currentLegIndex).flatMap(stepsAlong);

  function takeStep() {
    if (steps.length === 0 || guided()?.id !== id) return setRiderDown();
    moveRider(toPlace(steps.shift()));
  }

  useDevSettings.setState({ usesDeviceLocation: false });
  useCarrier.setState({ timer: setInterval(takeStep, STEP_MS) });
}
