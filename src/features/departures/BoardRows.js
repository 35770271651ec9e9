import { FlatList, StyleSheet } from 'react-native';
import { badgeWidthFor, Divider } from '../../components';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { DepartureRow } from './DepartureRow';
import { currentDepartures } from './departureState';
import { EmptyBoard } from './EmptyBoard';
import { FreshnessStrip } from './FreshnessStrip';
import { useOpenDeparture } from './useOpenDeparture';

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
});
