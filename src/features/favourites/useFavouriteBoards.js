import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useServerQuery } from '../../hooks/useServerQuery';
import { BOARD_REFRESH_MS } from '../departures/useBoard';
import { useFavouriteStopIds } from './favouritesStore';
import { keepCards, useLastBoards } from './lastBoardsStore';

// A card shows 3 rows, and the rest keep it going offline. A long list shares this many in all.
const ROWS_IN_A_CALL = 400;
const ROWS_IN_A_BOARD = 20;

// One call refreshes every card. The cards themselves read the saved boards, online or not.
export function useFavouriteBoards() {
  const { serverClock } = useServices();
  const stopIds = useFavouriteStopIds();
  const query = useServerQuery({
    path: '/departures',
    params: {
      stopIds,
      rows: Math.min(ROWS_IN_A_BOARD, Math.floor(ROWS_IN_A_CALL / stopIds.length)),
    },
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
