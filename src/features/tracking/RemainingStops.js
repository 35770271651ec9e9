import { memo, useState } from 'react';
import { lineColours, lineOf } from '../../format/lineColours';
import { plural } from '../../format/words';
import { CallRows } from '../trips/CallRows';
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

  return (
    <>
      <CallTimesHeading title="Stops" {...columnsOf(trip, timing)} />
      {hidden > 0 && (
        <FoldedStops
          label={`Show ${plural(hidden, 'earlier stop')}`}
          colour={lineColours(lineOf(trip)).fill}
          below="faded"
          onPress={() => setShowsAll(true)}
        />
      )}
      <CallRows trip={trip} myCall={myCall} timing={timing} first={hidden} />
    </>
  );
});
