import Rss from 'lucide-react-native/icons/rss';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { colours, space } from '../../config/theme';

const STATUS = {
  live: { word: 'Live', colour: colours.live, timeColour: colours.live },
  scheduled: { word: 'Scheduled', colour: colours.muted, timeColour: colours.ink },
  cancelled: { word: 'Cancelled', colour: colours.severe, timeColour: colours.muted },
};

// Minutes are set larger than "Due" or a clock time, which are wider.
const SIZES = {
  small: { minutes: 'title', word: 'heading', unit: 'caption' },
  row: { minutes: 'pageTitle', word: 'headline', unit: 'body' },
  large: { minutes: 'display', word: 'display', unit: 'title' },
};

export function StatusMark({ status }) {
  const { word, colour } = STATUS[status];
  return (
    <View style={styles.mark}>
      {status === 'live' && <Rss size={11} strokeWidth={3} color={colour} />}
      <Text
        variant="caption"
        weight={status === 'scheduled' ? 'regular' : 'semibold'}
        colour={colour}
      >
        {word}
      </Text>
    </View>
  );
}

export function Countdown({ state: { reading, status, note }, size = 'row' }) {
  const variants = SIZES[size];
  const colour = note === 'delay_unknown' ? colours.warning : STATUS[status].timeColour;
  return (
    <Text
      variant={reading.unit ? variants.minutes : variants.word}
      weight="bold"
      colour={colour}
      style={[size === 'row' && styles.rowTime, status === 'cancelled' && styles.struck]}
    >
      {reading.value}
      {reading.unit && (
        <Text
          variant={variants.unit}
          weight="semibold"
          colour={colour}
          style={styles.unit}
        >{` ${reading.unit}`}</Text>
      )}
    </Text>
  );
}

export function DepartureTime({ state, size = 'row', inline }) {
  return (
    <View style={inline ? styles.inline : styles.stacked}>
      <Countdown state={state} size={size} />
      <StatusMark status={state.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { minWidth: 62, alignItems: 'flex-end' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  // The same for minutes and words, so that a row keeps its height as it counts down.
  rowTime: { lineHeight: 30 },
  unit: { lineHeight: undefined, letterSpacing: 0 },
  struck: { textDecorationLine: 'line-through' },
});
