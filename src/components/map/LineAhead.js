import { useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MapShapes } from './MapCanvas';
import { lineFeature } from './mapFeatures';
import { aheadLayers } from './mapLayers';
import { pointsBetween } from './routePath';

// Only the stretch up to the next whole kilometre is redrawn as the vehicle moves.
const STRETCH_METRES = 1000;
// The line is cut this many times in a glide. The disc hides each step.
const CUTS_A_GLIDE = 40;

function Stretch({ id, path, from, to, colour }) {
  const layers = useMemo(() => aheadLayers(id), [id]);
  const data = useMemo(
    () => lineFeature(pointsBetween(path, from, to), { colour }),
    [path, from, to, colour],
  );
  return <MapShapes id={id} data={data} layers={layers} />;
}

// The part of the route still to travel, in full colour over the faded whole.
export function LineAhead({ path, motion: { pose, progress }, startsAt, colour }) {
  const [cut, setCut] = useState();
  useAnimatedReaction(
    () => ({ step: Math.floor(progress.get() * CUTS_A_GLIDE), along: pose.get().along }),
    ({ step, along }, before) => {
      if (step !== before?.step || step === CUTS_A_GLIDE) scheduleOnRN(setCut, along);
    },
  );

  const from = cut ?? startsAt;
  const split = (Math.floor(from / STRETCH_METRES) + 1) * STRETCH_METRES;
  return (
    <>
      <Stretch id="just-ahead" path={path} from={from} to={split} colour={colour} />
      <Stretch id="far-ahead" path={path} from={split} to={path.length} colour={colour} />
    </>
  );
}
