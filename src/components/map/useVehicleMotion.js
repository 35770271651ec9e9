import { useEffect, useRef } from 'react';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { planGlide, poseAt } from './vehicleMotion';

// The marker's pose, and its glide's progress, as shared values that change every frame without a React render.
export function useVehicleMotion({ path, report, runUp = report, hurry }) {
  const glide = useSharedValue(() => planGlide({ path, report: runUp }));
  const progress = useSharedValue(1);
  const planned = useRef({ path, report: runUp });

  useEffect(() => {
    const last = planned.current;
    if (last.path === path && last.report === report) return;
    planned.current = { path, report };
    const next = planGlide({
      path,
      report,
      hurry,
      drawn: poseAt(glide.get(), progress.get()),
      previous: last.path === path ? last.report : undefined,
    });
    glide.set(next);
    progress.set(0);
    // With the system's reduced motion switched on, a timing ends at once.
    progress.set(withTiming(1, { duration: next.durationMs, easing: Easing.linear }));
  }, [path, report, hurry, glide, progress]);

  const pose = useDerivedValue(() => poseAt(glide.get(), progress.get()));
  return { pose, progress };
}
