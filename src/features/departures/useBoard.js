import { useEffect, useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useIsFavourite } from '../favourites/favouritesStore';
import { keepBoard, useLastBoard } from '../favourites/lastBoardsStore';

export const BOARD_REFRESH_MS = 30_000;

// Stands in until the server has filtered. Only the server knows where a train calls.
function narrowed(board, { line, callingAt }) {
  if (!board || callingAt) return undefined;
  if (!line) return board;
  const departures = board.departures.filter((departure) => departure.routeShortName === line.name);
  return departures.length > 0 ? { ...board, departures } : undefined;
}

// `data` is the board under the filter. `latest` is any board of this stop, for the header.
export function useBoard(stopId, filter) {
  const { serverClock } = useServices();
  const query = useServerQuery({
    path: `/stops/${encodeURIComponent(stopId)}/departures`,
    params: { line: filter.line?.name, callingAt: filter.callingAt?.id },
    everyMs: BOARD_REFRESH_MS,
  });
  const { data, updatedAt } = query;
  const fetched = useMemo(() => data && { ...data, updatedAt }, [data, updatedAt]);
  const lastFetched = useLastDefined(fetched);
  const unfiltered = useLastDefined(filter.line || filter.callingAt ? undefined : fetched);
  const saved = useLastBoard(stopId);

  const isFavourite = useIsFavourite(unfiltered?.stop.id);
  useEffect(() => {
    if (isFavourite) keepBoard(unfiltered, serverClock.now());
  }, [isFavourite, unfiltered, serverClock]);

  const isGone = query.error?.code === 'not_found';
  const board = isGone ? undefined : (fetched ?? narrowed(unfiltered ?? saved, filter));
  return {
    ...query,
    data: board,
    updatedAt: board?.updatedAt,
    latest: lastFetched ?? saved,
    isGone,
  };
}
