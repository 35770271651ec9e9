import Info from 'lucide-react-native/icons/info';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { ConnectionBar, Notice } from '../../components';
import { MODES } from '../../format/modes';
import { FEED_WORDS } from '../departures/boardWords';

function whyNoPosition({ trip, timing, feed }) {
  const vehicle = MODES[trip.mode].vehicle;
  if (timing === 'live') return `The times are live, but we can't place this ${vehicle}.`;
  if (feed === 'failed') return 'Live times are down, so these are timetabled.';
  if (feed === 'none') return `${FEED_WORDS.none}.`;
  return trip.state === 'scheduled'
    ? `No signal from this ${vehicle} yet.`
    : `This ${vehicle} may still be on its way.`;
}

// One notice at a time, the most pressing first.
export function TrackingNotice({ tracking }) {
  const { query, trip, sighting, ending } = tracking;
  if (query.problem && query.problem !== 'refused') {
    const detail =
      query.problem === 'offline' ? 'Live tracking is off until you reconnect.' : undefined;
    return <ConnectionBar query={query} subject="live tracking" detail={detail} />;
  }
  if (ending) return null;
  if (!sighting) {
    return (
      <Notice
        tone="warning"
        icon={MapPinOff}
        text="Live position unavailable"
        detail={trip.remark ?? whyNoPosition(tracking)}
      />
    );
  }
  if (tracking.feed === 'failed')
    return <Notice tone="warning" icon={Info} text={FEED_WORDS.failed} />;
  return trip.remark ? <Notice tone="warning" icon={Info} text={trip.remark} /> : null;
}
