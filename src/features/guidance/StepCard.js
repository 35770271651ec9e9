import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ModeIcon, Notice, Text } from '../../components';
import { colours, radius, space } from '../../config/theme';
import { useFormatDistance } from '../settings/useFormatDistance';
import { metresToGo, stepCounts, stopsToRide } from './guidanceModel';
import { GET_OFF_NEXT, instructionOf, whereabouts } from './stepWords';
import { VehicleCountdown } from './VehicleCountdown';

export function StepCard({ guidance: { situation, step, reminder } }) {
  const formatDistance = useFormatDistance();
  const { number, total } = stepCounts(situation);
  const stops = stopsToRide(situation);
  const instruction = instructionOf(step, formatDistance, stops.count);
  const place = whereabouts(step);
  const metres = metresToGo(situation);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(instruction);
  }, [instruction]);

  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <ModeIcon mode={step.leg.mode} size={18} colour={colours.actionDeep} />
        <Text variant="label" colour={colours.actionDeep} style={styles.count}>
          {`Step ${number} of ${total}`}
        </Text>
        {metres !== null && (
          <View style={styles.distance}>
            <Text
              weight="bold"
              colour={colours.actionDeep}
            >{`${formatDistance(metres)} to go`}</Text>
          </View>
        )}
      </View>
      <View style={styles.words}>
        <Text role="heading" variant="pageTitle" maxFontSizeMultiplier={1.5}>
          {instruction}
        </Text>
        {Boolean(place) && (
          <Text variant="prose" weight="medium" colour={colours.muted}>
            {place}
          </Text>
        )}
      </View>
      {reminder.isDue && step.kind === 'ride' && (
        <Notice tone="warning" icon={BellRing} text={GET_OFF_NEXT} rounded />
      )}
      {step.ride && !stops.isOnEarlierVehicle && (
        <VehicleCountdown step={step} now={situation.now} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, paddingTop: space.md },
  top: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
  },
  count: { flexGrow: 1 },
  distance: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colours.actionTint,
  },
  words: { gap: space.xs, marginTop: -space.xs },
});
