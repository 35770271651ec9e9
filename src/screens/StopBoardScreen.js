import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { EmptyState, NoAnswer, Screen } from '../components';
import { AdSlot } from '../features/ads/AdSlot';
import { BoardAlertsButton } from '../features/alerts/BoardAlertsButton';
import { BoardFilters } from '../features/departures/BoardFilters';
import { BoardRows } from '../features/departures/BoardRows';
import { describeStop, STOP_GONE } from '../features/departures/boardWords';
import { useBoard } from '../features/departures/useBoard';
import { FavouriteStar } from '../features/favourites/FavouriteStar';

function BoardBody({ query, onSearch }) {
  if (query.data) return <BoardRows query={query} />;
  if (!query.isGone) return <NoAnswer query={query} />;
  return (
    <EmptyState
      icon={MapPinOff}
      tone="neutral"
      title={STOP_GONE}
      text="It may have closed, or moved and been given a new code."
      action={{ label: 'Search for a stop', onPress: onSearch }}
    />
  );
}

function StopBoard({ stopId, navigation }) {
  const [filter, setFilter] = useState({});
  const query = useBoard(stopId, filter);
  const board = query.latest;

  const header = board && {
    title: board.stop.name,
    subtitle: describeStop(board.stop),
    actions: (
      <>
        <BoardAlertsButton
          stopId={board.stop.id}
          alerts={board.alerts}
          feed={board.alertFeed ?? 'failed'}
        />
        <FavouriteStar stop={board.stop} />
      </>
    ),
    below: (
      <BoardFilters
        board={board}
        filter={filter}
        onFilter={setFilter}
        onCrossRoad={(stop) => navigation.setParams({ stopId: stop.id })}
      />
    ),
  };

  return (
    <Screen title="Departures" {...header} footer={<AdSlot />} white>
      <BoardBody query={query} onSearch={() => navigation.popTo('Tabs', { screen: 'Search' })} />
    </Screen>
  );
}

// The key gives each stop its own filter and rows.
export function StopBoardScreen({ route: { params }, navigation }) {
  return <StopBoard key={params.stopId} stopId={params.stopId} navigation={navigation} />;
}
