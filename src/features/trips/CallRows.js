import { CallRow } from './CallRow';
import { columnsOf } from './tripProgress';

// The trip's calls, from the one at index `first`.
export function CallRows({ trip, myCall, timing, first = 0, onMyCallLayout }) {
  const { hasExpected } = columnsOf(trip, timing);
  return trip.stopTimes
    .slice(first)
    .map((call) => (
      <CallRow
        key={call.seq}
        trip={trip}
        call={call}
        timing={timing}
        hasExpected={hasExpected}
        isMine={call === myCall}
        onLayout={call === myCall ? onMyCallLayout : undefined}
      />
    ));
}
