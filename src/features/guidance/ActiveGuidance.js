import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, ButtonFooter, Dialog, Text } from '../../components';
import { colours, space, textScale } from '../../config/theme';
import { clockTimeAndDay } from '../../format/time';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { JourneyMap } from '../planner/JourneyMap';
import { useFormatDistance } from '../settings/useFormatDistance';
import { currentStep, expectedArrival, nextSession } from './guidanceModel';
import { GuidanceNotice } from './GuidanceNotice';
import { advanceGuidance, endGuidance } from './guidanceStore';
import { isOffWalk } from './replanModel';
import { StepCard } from './StepCard';
import { instructionOf } from './stepWords';
import { useGuidance } from './useGuidance';

function Header({ situation }) {
  const { itinerary, now } = situation;
  return (
    <View style={styles.header}>
      <View style={styles.fill}>
        <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={textScale.bar}>
          {itinerary.legs.at(-1).toName}
        </Text>
        <Text variant="detail" colour={colours.muted} maxFontSizeMultiplier={textScale.bar}>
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
      <ButtonFooter label="Next" onPress={advanceGuidance}>
        {!hasLargeText && <StepAfter situation={guidance.situation} />}
      </ButtonFooter>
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

  answers: { gap: space.sm, padding: space.lg, paddingTop: 0 },
});
