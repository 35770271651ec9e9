import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SectionLabel, Text } from '../../components';
import { colours, radius, space, TOUCH_SIZE } from '../../config/theme';
import { sentence } from '../../format/words';

const GUTTER = 3;
const LOOKS = {
  started: { fill: 'transparent', colour: colours.muted, weight: 'regular' },
  next: { fill: colours.action, colour: colours.surface, weight: 'semibold' },
  later: { fill: colours.surface, colour: colours.ink, weight: 'semibold' },
};

function Cell({ cell: { trip, time, mark }, standing, onOpen }) {
  const { fill, colour, weight } = LOOKS[standing];
  return (
    <Pressable
      testID="timetable-trip"
      role="button"
      aria-label={sentence(
        `${time} from ${trip.originName} to ${trip.headsign}`,
        standing === 'next' && 'next to leave',
      )}
      onPress={() => onOpen(trip.id)}
      style={({ pressed }) => [styles.cell, { backgroundColor: fill }, pressed && styles.pressed]}
    >
      <Text variant="heading" weight={weight} colour={colour} style={styles.figures}>
        {time}
      </Text>
      {mark && (
        <Text variant="caption" colour={colour} style={styles.mark}>
          {mark}
        </Text>
      )}
    </Pressable>
  );
}

// `nextAt` is when the next trip of today leaves.
export const TimetableRow = memo(function TimetableRow({ row, columns, nextAt, onOpen }) {
  const standingOf = ({ leavesAt }) =>
    leavesAt === nextAt ? 'next' : leavesAt < nextAt ? 'started' : 'later';
  return (
    <>
      {row.heading && <SectionLabel style={styles.heading}>{row.heading}</SectionLabel>}
      <View style={styles.row}>
        {row.cells.map((cell) => (
          <View key={cell.trip.id} style={{ width: `${100 / columns}%` }}>
            <Cell cell={cell} standing={standingOf(cell)} onOpen={onOpen} />
          </View>
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: space.md, paddingBottom: space.xs },
  row: { flexDirection: 'row', paddingHorizontal: space.lg - GUTTER },
  cell: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    margin: GUTTER,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colours.border,
  },
  pressed: { opacity: 0.6 },
  figures: { fontVariant: ['tabular-nums'] },
  mark: { marginLeft: space.xxs, marginBottom: space.sm },
});
