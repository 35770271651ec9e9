import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { colours, space } from '../../config/theme';
import { clockTime } from '../../format/time';
import { useHasLargeText } from '../../hooks/useHasLargeText';

function outcomeOf({ expected, actual, isDelayUnknown }, { isLive, isCancelled }) {
  if (isCancelled) return { text: 'Cancelled', colour: colours.severe, variant: 'detail' };
  if (isDelayUnknown) return { text: 'Delayed', colour: colours.warning, variant: 'detail' };
  if (expected) return { text: clockTime(expected), colour: isLive ? colours.live : colours.ink };
  return actual && { text: clockTime(actual), colour: colours.muted, caption: 'Actual' };
}

function Columns({ first, second }) {
  const isStacked = useHasLargeText();
  return (
    <View style={[styles.columns, isStacked && styles.stacked]}>
      <View style={styles.column}>{first}</View>
      {second !== false && (
        <View style={[styles.column, !isStacked && styles.second]}>{second}</View>
      )}
    </View>
  );
}

export function CallTimes({ times, hasExpected, ...standing }) {
  const outcome = outcomeOf(times, standing);
  const scheduled = times.scheduled && (
    <Text
      variant={hasExpected ? 'body' : 'heading'}
      colour={hasExpected ? colours.muted : colours.ink}
      style={styles.figures}
    >
      {clockTime(times.scheduled)}
    </Text>
  );
  const latest = outcome && (
    <>
      <Text
        variant={outcome.variant ?? 'heading'}
        weight="semibold"
        colour={outcome.colour}
        style={styles.figures}
      >
        {outcome.text}
      </Text>
      {outcome.caption && (
        <Text variant="caption" weight="regular" colour={colours.muted}>
          {outcome.caption}
        </Text>
      )}
    </>
  );
  return <Columns first={scheduled} second={hasExpected && latest} />;
}

export function CallTimesHeading({ title, hasScheduled, hasExpected }) {
  const word = (text) => (
    <Text variant="caption" colour={colours.muted}>
      {text}
    </Text>
  );
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="label" colour={colours.muted}>
        {title}
      </Text>
      <Columns first={hasScheduled && word('Scheduled')} second={hasExpected && word('Expected')} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'baseline', gap: space.lg },
  column: { alignItems: 'flex-end' },
  second: { minWidth: 68, paddingLeft: space.xs },
  figures: { fontVariant: ['tabular-nums'] },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    backgroundColor: colours.page,
  },
});
