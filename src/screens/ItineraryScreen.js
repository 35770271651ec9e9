import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import { ScrollView, StyleSheet } from 'react-native';
import { ButtonFooter, EmptyState, Screen } from '../components';
import { startGuidance } from '../features/guidance/guidanceStore';
import { useRiderLocation } from '../features/location/LocationProvider';
import { JourneyMap } from '../features/planner/JourneyMap';
import { LegList } from '../features/planner/LegList';
import { journeyFacts, timeSpan } from '../features/planner/planWords';
import { usePlannedItinerary } from '../features/planner/usePlanner';
import { formatDuration } from '../format/time';
import { dotted } from '../format/words';
import { useGoBack } from '../hooks/useGoBack';
import { useNow } from '../hooks/useNow';

export function ItineraryScreen({ navigation, route }) {
  const itinerary = usePlannedItinerary(route.params.itineraryId);
  const { position } = useRiderLocation();
  const goBack = useGoBack();
  const now = useNow(5000);

  if (!itinerary) {
    return (
      <Screen title="Journey">
        <EmptyState
          icon={Route}
          tone="neutral"
          title="This plan has expired"
          text="Plan the journey again for the latest times."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }

  // Guidance takes this screen's place, so that ending it does not lead back to a spent plan.
  function start() {
    startGuidance(itinerary, now);
    navigation.replace('Guidance');
  }

  return (
    <Screen
      title={timeSpan(itinerary)}
      subtitle={dotted(formatDuration(itinerary.durationMin), ...journeyFacts(itinerary, now))}
      white
      footer={<ButtonFooter icon={Navigation} label="Start guidance" onPress={start} />}
    >
      <JourneyMap legs={itinerary.legs} rider={position} style={styles.map} />
      <ScrollView tabIndex={0}>
        <LegList legs={itinerary.legs} now={now} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: '36%' },
});
