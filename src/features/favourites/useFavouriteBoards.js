import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useServerQuery } from '../../hooks/useServerQuery';
import { BOARD_REFRESH_MS } from '../departures/useBoard';
import { useFavouriteStopIds } from './favouritesStore';
import { keepCards, useLastBoards } from './lastBoardsStore';

// One call refreshes every card. The cards themselves read the saved boards, online or not.
export function useFavouriteBoards() {
  const { serverClock } = useServices();
  const stopIds = useFavouriteStopIds();
  const query = useServerQuery({
    path: '/departures',
    params: { stopIds },
    everyMs: BOARD_REFRESH_MS,
  });

  const { data, updatedAt } = query;
  useEffect(() => {
    if (data) keepCards({ stopIds, boards: data.boards, updatedAt }, serverClock.now());
  }, [stopIds, data, updatedAt, serverClock]);

  const boards = useLastBoards((saved) => saved.boards).filter(({ stop }) =>
    stopIds.includes(stop.id),
  );
  const oldest =
    boards.length > 0 ? Math.min(...boards.map((board) => board.updatedAt)) : undefined;
  return { ...query, data: boards, updatedAt: oldest };
}
