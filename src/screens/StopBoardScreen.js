import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { EmptyState, MODE_ICONS, NoAnswer, Screen } from '../components';
import { AdSlot } from '../features/ads/AdSlot';
import { BoardAlertsButton } from '../features/alerts/BoardAlertsButton';
import { BoardFilters } from '../features/departures/BoardFilters';
import { BoardRows } from '../features/departures/BoardRows';
import { describeStop, STOP_GONE } from '../features/departures/boardWords';
import { useBoard } from '../features/departures/useBoard';
import { useListedStop } from '../features/departures/useListedStop';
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

  const listedStop = useListedStop(stopId);
  const stop = board?.stop ?? listedStop;

  const header = stop && {
    title: stop.name,
    subtitle: describeStop(stop),
    subtitleIcon: MODE_ICONS[stop.mode],
    actions: (
      <>
        <BoardAlertsButton
          stopId={stop.id}
          alerts={board?.alerts}
          feed={query.problem ? 'failed' : board?.alertFeed}
        />
        <FavouriteStar stop={stop} />
      </>
    ),
    below: board && (
      <BoardFilters
        board={board}
        filter={filter}
        onFilter={setFilter}
        onCrossRoad={(opposite) => navigation.setParams({ stopId: opposite.id })}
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
