import { lineColours } from '../../format/lineColours';
import { LineAhead } from './LineAhead';
import { MovingMarker } from './MapCanvas';
import { useVehicleMotion } from './useVehicleMotion';
import { VehicleDisc } from './VehicleDisc';

// `report` is a VehiclePosition. `travelled` is the metres of line behind a vehicle that is off it.
// `runUp` is where the marker first appears, if not at the report itself.
export function MovingVehicle({
  report,
  runUp,
  path,
  travelled = 0,
  hurry,
  line,
  label,
  tag,
  isStale,
}) {
  const motion = useVehicleMotion({ path, report, runUp, hurry });
  return (
    <>
      {path.length > 0 && (
        <LineAhead
          path={path}
          motion={motion}
          startsAt={(runUp ?? report).along ?? travelled}
          colour={lineColours(line).fill}
        />
      )}
      <MovingMarker pose={motion.pose} label={label}>
        <VehicleDisc pose={motion.pose} line={line} tag={tag} isStale={isStale} />
      </MovingMarker>
    </>
  );
}
