import { Text } from '../../components';
import { colours } from '../../config/theme';
import { StatusMark } from '../departures/DepartureTime';
import { timeSource } from './legs';
import { latenessNote } from './planWords';

// Says where a ride's times come from, and whether it is late. It goes in a wrapping row.
export function RideTiming({ ride, now }) {
  const source = timeSource(ride, now);
  const lateness = latenessNote(ride);
  return (
    <>
      {source && <StatusMark status={source} />}
      {Boolean(lateness) && (
        <Text variant="caption" weight="semibold" colour={colours.warning}>
          {lateness}
        </Text>
      )}
    </>
  );
}
