import { useMemo } from 'react';
import { lineColours } from '../../format/lineColours';
import { LineAhead } from './LineAhead';
import { MovingMarker } from './MapCanvas';
import { decodePath } from './routePath';
import { useVehicleMotion } from './useVehicleMotion';
import { VehicleDisc } from './VehicleDisc';

// `report` is a VehiclePosition. `travelled` is the metres of line behind a vehicle that is off it.
export function MovingVehicle({
  report,
  polyline,
  travelled = 0,
  hurry,
  line,
  label,
  tag,
  isStale,
}) {
  const path = useMemo(() => decodePath(polyline), [polyline]);
  const motion = useVehicleMotion(path, report, hurry);
  return (
    <>
      {path.length > 0 && (
        <LineAhead
          path={path}
          motion={motion}
          startsAt={report.along ?? travelled}
          colour={lineColours(line).fill}
        />
      )}
      <MovingMarker pose={motion.pose} label={label}>
        <VehicleDisc pose={motion.pose} line={line} tag={tag} isStale={isStale} />
      </MovingMarker>
    </>
  );
}
