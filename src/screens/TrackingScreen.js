import WifiOff from 'lucide-react-native/icons/wifi-off';
import { EmptyState, NoAnswer, Screen } from '../components';
import { TrackedTrip } from '../features/tracking/TrackedTrip';
import { useTracking } from '../features/tracking/useTracking';

function Tracking({ params }) {
  const tracking = useTracking(params);
  if (tracking.trip) return <TrackedTrip tracking={tracking} stopId={params.stopId} />;
  return (
    <Screen title="Live tracking" white>
      {tracking.query.problem === 'offline' ? (
        <EmptyState
          icon={WifiOff}
          tone="neutral"
          title="Offline"
          text="Live tracking is off until you reconnect."
        />
      ) : (
        <NoAnswer query={tracking.query} subject="live tracking" />
      )}
    </Screen>
  );
}

// A link can hand the open screen another trip, which must inherit nothing from this one.
export function TrackingScreen({ route: { params } }) {
  return <Tracking key={`${params.tripId}/${params.stopId}`} params={params} />;
}
