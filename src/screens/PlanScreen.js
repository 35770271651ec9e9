import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Notice, TabScreen } from '../components';
import { space } from '../config/theme';
import { EndPicker } from '../features/planner/EndPicker';
import { EndsCard } from '../features/planner/EndsCard';
import { PlanResults } from '../features/planner/PlanResults';
import { PLANNING_OFFLINE } from '../features/planner/planWords';
import { usePlanner } from '../features/planner/usePlanner';
import { WhenFields } from '../features/planner/WhenFields';
import { useIsOffline } from '../hooks/useIsOffline';

export function PlanScreen({ navigation, route }) {
  const planner = usePlanner();
  const isOffline = useIsOffline();
  const [picking, setPicking] = useState(null);
  const { form, edit } = planner;

  const handedOver = route.params?.to;
  const fillTo = useEffectEvent((to) => {
    planner.directTo(to);
    navigation.setParams({ to: undefined });
  });
  useEffect(() => {
    if (handedOver) fillTo(handedOver);
  }, [handedOver]);

  function submit() {
    const blank = ['from', 'to'].find((end) => !form[end]);
    if (blank) setPicking(blank);
    else planner.submit();
  }

  function pick(place) {
    edit({ [picking]: place });
    setPicking(null);
  }

  // On a small phone, or with large text, the form alone fills the screen.
  const scroller = useRef(null);
  const visibleHeight = useRef(0);
  function revealResults({ nativeEvent: { layout } }) {
    const isHidden = layout.y > visibleHeight.current * 0.6;
    if (isHidden && !planner.isIdle)
      scroller.current.scrollTo({ y: layout.y - space.xxxl - space.xl });
  }

  return (
    <TabScreen title="Plan a journey">
      {isOffline && (
        <Notice tone="neutral" icon={WifiOff} text={PLANNING_OFFLINE} style={styles.offline} />
      )}
      <ScrollView
        ref={scroller}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => (visibleHeight.current = nativeEvent.layout.height)}
      >
        <EndsCard
          form={form}
          onChoose={setPicking}
          onSwap={() => edit({ from: form.to, to: form.from })}
        />
        <WhenFields form={form} onEdit={edit} />
        <Button
          label="Plan"
          aria-label="Plan journey"
          onPress={submit}
          busy={planner.isPending}
          disabled={isOffline}
        />
        <View key={planner.isIdle} style={styles.results} onLayout={revealResults}>
          <PlanResults
            planner={planner}
            onOpen={({ id }) => navigation.navigate('Itinerary', { itineraryId: id })}
          />
        </View>
      </ScrollView>
      {picking && <EndPicker end={picking} onPick={pick} onClose={() => setPicking(null)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  offline: { marginBottom: space.sm },
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
  results: { flexGrow: 1, gap: space.sm, marginTop: space.xs },
});
