import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import { Card, EmptyState, LoadingRows, Notice } from '../../components';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { ItineraryCard } from './ItineraryCard';
import { NO_ROUTE, planFailure } from './planWords';

export function PlanResults({ planner, onOpen }) {
  const { problem, isPending, error, itineraries, submit } = planner;
  const isOffline = useIsOffline();
  const now = useNow(5000);

  if (problem || error?.kind === 'refused') {
    return <Notice icon={Info} text={problem ?? planFailure(error)} rounded />;
  }
  if (isPending) {
    return (
      <Card>
        <LoadingRows label="Planning your journey" count={3} />
      </Card>
    );
  }
  if (error && error.kind !== 'offline') {
    const action = { label: 'Retry', variant: 'secondary', onPress: submit };
    return (
      <EmptyState icon={CircleAlert} tone="warning" title={planFailure(error)} action={action} />
    );
  }
  if (!itineraries) {
    return isOffline ? null : (
      <EmptyState icon={Route} text="By bus, train, tram and ferry, anywhere in Great Britain." />
    );
  }
  if (itineraries.length === 0)
    return <EmptyState icon={RouteOff} tone="neutral" title={NO_ROUTE} />;
  return itineraries.map((itinerary) => (
    <ItineraryCard
      key={itinerary.id}
      itinerary={itinerary}
      now={now}
      onPress={() => onOpen(itinerary)}
    />
  ));
}
