import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, EmptyState, NoAnswer, Text } from '../../components';
import { colours, space } from '../../config/theme';
import { dotted, plural } from '../../format/words';
import { gridRows, longGoneCount, timetableOf } from './timetableGrid';
import { TimetableRow } from './TimetableRow';

const CELL_WIDTH = 70;

function TimetableKey({ timetable: { origin, notes, cells } }) {
  return (
    <View style={styles.key}>
      <Text role="heading" aria-level={2} variant="title">
        Timetable
      </Text>
      <Text colour={colours.muted}>
        {dotted(`Leaving ${origin}`, plural(cells.length, 'journey'))}
      </Text>
      {notes.map(({ mark, text }) => (
        <Text key={mark} variant="detail" colour={colours.muted}>
          <Text variant="detail" weight="bold">{`${mark}  `}</Text>
          {text}
        </Text>
      ))}
    </View>
  );
}

// The first departure of each trip, under `header`.
export function Timetable({ schedule: { query, direction, date, days, now }, header }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.floor(
    (width - 2 * space.lg) / (CELL_WIDTH * Math.min(Math.max(fontScale, 1), 2)),
  );
  const openTrip = useCallback((tripId) => navigation.push('TripStops', { tripId }), [navigation]);

  const answered = query.data && direction;
  const timetable = useMemo(() => answered && timetableOf(answered, date), [answered, date]);
  const [openedAt] = useState(now);
  const [showsAll, setShowsAll] = useState(false);
  const folded = timetable && !showsAll ? longGoneCount(timetable.cells, openedAt) : 0;
  const rows = useMemo(
    () => gridRows(timetable?.cells.slice(folded) ?? [], columns),
    [timetable, folded, columns],
  );
  const nextAt =
    date === days[0].date
      ? (timetable?.cells.find((cell) => cell.leavesAt >= now)?.leavesAt ?? Infinity)
      : undefined;

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.cells[0].trip.id}
      renderItem={({ item }) => (
        <TimetableRow row={item} columns={columns} nextAt={nextAt} onOpen={openTrip} />
      )}
      initialNumToRender={6}
      windowSize={3}
      // Android would detach the header's map whenever it scrolled out of sight.
      removeClippedSubviews={false}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          {header}
          {rows.length > 0 && <TimetableKey timetable={timetable} />}
          {folded > 0 && (
            <Button
              small
              variant="plain"
              label={`Show ${folded} earlier journeys`}
              style={styles.unfold}
              onPress={() => setShowsAll(true)}
            />
          )}
        </>
      }
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            icon={CalendarOff}
            tone="neutral"
            title="No journeys on this day"
            text="Try another day."
          />
        ) : (
          <NoAnswer query={query} subject="the timetable" />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: space.lg },
  unfold: { alignSelf: 'flex-start' },
  key: { gap: space.xxs, paddingHorizontal: space.lg, paddingTop: space.xl },
});
