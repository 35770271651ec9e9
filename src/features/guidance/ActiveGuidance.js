import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Dialog, Text } from '../../components';
import { colours, space } from '../../config/theme';
import { clockTimeAndDay } from '../../format/time';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { JourneyMap } from '../planner/JourneyMap';
import { useFormatDistance } from '../settings/useFormatDistance';
import { currentStep, expectedArrival, isOffWalk, nextSession } from './guidanceModel';
import { GuidanceNotice } from './GuidanceNotice';
import { advanceGuidance, endGuidance } from './guidanceStore';
import { StepCard } from './StepCard';
import { instructionOf } from './stepWords';
import { useGuidance } from './useGuidance';

// The header does not scroll, so its text grows less than the card's.
const HEADER_TEXT_SCALE = 1.4;

function Header({ situation }) {
  const { itinerary, now } = situation;
  return (
    <View style={styles.header}>
      <View style={styles.fill}>
        <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={HEADER_TEXT_SCALE}>
          {itinerary.legs.at(-1).toName}
        </Text>
        <Text variant="detail" colour={colours.muted} maxFontSizeMultiplier={HEADER_TEXT_SCALE}>
          {`Arrive about ${clockTimeAndDay(expectedArrival(situation), now)}`}
        </Text>
      </View>
      <Button label="End" variant="secondary" small onPress={endGuidance} />
    </View>
  );
}

function StepAfter({ situation }) {
  const formatDistance = useFormatDistance();
  const session = nextSession(situation);
  if (session.state !== 'active') return null;
  return (
    <Text colour={colours.muted} numberOfLines={2}>
      {`Then: ${instructionOf(currentStep({ ...situation, session }), formatDistance)}`}
    </Text>
  );
}

// Android's Back is easily pressed by mistake, and would leave the journey running unseen.
function LeaveQuestion() {
  const [isAsking, setAsking] = useState(false);
  usePreventRemove(true, () => setAsking(true));
  if (!isAsking) return null;
  return (
    <Dialog title="End guidance?" onClose={() => setAsking(false)}>
      <View style={styles.answers}>
        <Button label="End guidance" variant="danger" onPress={endGuidance} />
        <Button label="Keep going" variant="secondary" onPress={() => setAsking(false)} />
      </View>
    </Dialog>
  );
}

export function ActiveGuidance({ itinerary, session }) {
  // A browser may refuse the wake lock, and then complains when it is released.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const guidance = useGuidance({ itinerary, session });

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Header situation={guidance.situation} />
      <ScrollView tabIndex={0} style={styles.step}>
        <GuidanceNotice guidance={guidance} />
        <StepCard guidance={guidance} />
      </ScrollView>
      <JourneyMap
        legs={itinerary.legs}
        focus={guidance.step.leg}
        rider={guidance.rider.position}
        findsRider={isOffWalk(guidance.situation)}
        style={styles.map}
      />
      <View style={styles.foot}>
        {!hasLargeText && <StepAfter situation={guidance.situation} />}
        <Button label="Next" onPress={advanceGuidance} />
      </View>
      <LeaveQuestion />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.surface },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  step: { flexGrow: 0 },
  map: { minHeight: 120 },
  foot: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
  answers: { gap: space.sm, padding: space.lg, paddingTop: 0 },
});
