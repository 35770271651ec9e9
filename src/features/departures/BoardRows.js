import Moon from 'lucide-react-native/icons/moon';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { FlatList, StyleSheet } from 'react-native';
import {
  badgeWidthFor,
  Card,
  Divider,
  EmptyState,
  LineBadge,
  ListRow,
  LoadingRows,
} from '../../components';
import { colours } from '../../config/theme';
import { lineOf } from '../../format/lineColours';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { emptyBoardWords } from './boardWords';
import { DepartureRow } from './DepartureRow';
import { currentDepartures, departureState } from './departureState';
import { FreshnessStrip } from './FreshnessStrip';
import { useOpenDeparture } from './useOpenDeparture';

function EmptyBoard({ query, now, onOpen }) {
  const { next } = query.data;
  const { title, nextText, isOutOfDate } = emptyBoardWords(query.data, now);

  if (isOutOfDate && !query.problem) return <LoadingRows label="Loading departures" />;
  if (isOutOfDate) {
    return (
      <EmptyState
        icon={Hourglass}
        tone="neutral"
        title={title}
        text="More will appear as soon as we can load them."
      />
    );
  }
  return (
    <EmptyState icon={Moon} title={title}>
      {nextText && (
        <Card style={styles.next}>
          <ListRow
            leading={<LineBadge line={lineOf(next)} width={badgeWidthFor([next.routeShortName])} />}
            title={nextText}
            subtitle={`To ${next.headsign}`}
            chevron
            onPress={() => onOpen(departureState(next, now))}
          />
        </Card>
      )}
    </EmptyState>
  );
}

export function BoardRows({ query }) {
  const { stop, departures, feed } = query.data;
  const now = useNow();
  const openDeparture = useOpenDeparture();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const badgeWidth = badgeWidthFor(departures.map((departure) => departure.routeShortName));

  return (
    <>
      <FreshnessStrip query={query} feed={feed} label="Departures" />
      <FlatList
        testID="departures"
        data={currentDepartures(departures, now)}
        renderItem={({ item }) => (
          <DepartureRow
            state={item}
            stopMode={stop.mode}
            badgeWidth={badgeWidth}
            onPress={openDeparture}
          />
        )}
        initialNumToRender={20}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyBoard query={query} now={now} onOpen={openDeparture} />}
        contentContainerStyle={styles.rows}
        {...pullToRefresh}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1 },
  next: { alignSelf: 'stretch', borderWidth: 1, borderColor: colours.hairline },
});
