import { memo, useState } from 'react';
import { lineColours, lineOf } from '../../format/lineColours';
import { plural } from '../../format/words';
import { CallRow } from '../trips/CallRow';
import { CallTimesHeading } from '../trips/CallTimes';
import { FoldedStops } from '../trips/FoldedStops';
import { columnsOf } from '../trips/tripProgress';

// The stop just left stays at the top, so the list shows which two the vehicle is between.
export const RemainingStops = memo(function RemainingStops({ trip, myCall, timing }) {
  const [showsAll, setShowsAll] = useState(false);
  const hidden = showsAll
    ? 0
    : Math.max(
        0,
        trip.stopTimes.findLastIndex((call) => call.passed),
      );
  const columns = columnsOf(trip, timing);

  return (
    <>
      <CallTimesHeading title="Stops" {...columns} />
      {hidden > 0 && (
        <FoldedStops
          label={`Show ${plural(hidden, 'earlier stop')}`}
          colour={lineColours(lineOf(trip)).fill}
          below="faded"
          onPress={() => setShowsAll(true)}
        />
      )}
      {trip.stopTimes.slice(hidden).map((call) => (
        <CallRow
          key={call.seq}
          trip={trip}
          call={call}
          timing={timing}
          hasExpected={columns.hasExpected}
          isMine={call === myCall}
        />
      ))}
    </>
  );
});
