import { z } from 'zod';
import { MODES } from '../../format/modes';
import { createDeviceStore, listOf } from '../../services/deviceStore';
import { useFavourites } from './favouritesStore';

const mode = z.enum(Object.keys(MODES));

const savedBoard = z.looseObject({
  stop: z.looseObject({ id: z.string(), name: z.string(), mode }),
  departures: listOf(z.looseObject({ tripId: z.string(), keepUntil: z.string(), mode })),
  updatedAt: z.number(),
});

// The last board of each favourite, whether its card or its own screen loaded it: at most 50 of 20 rows.
export const useLastBoards = createDeviceStore('lastBoards', {
  boards: listOf(savedBoard),
  goneStopIds: listOf(z.string()),
});

const boardOf = ({ boards }, stopId) => boards.find((board) => board.stop.id === stopId);

// An answer from the memory cache may be older than the one already saved.
function store(arrivals, now) {
  const saved = useLastBoards.getState();
  const boards = useFavourites.getState().favourites.flatMap(({ stopId }) => {
    const held = boardOf(saved, stopId);
    const arrival = boardOf({ boards: arrivals }, stopId);
    const isHeldNewer = held?.updatedAt > arrival?.updatedAt && held.updatedAt <= now;
    return (isHeldNewer ? held : (arrival ?? held)) ?? [];
  });
  useLastBoards.setState({ boards });
}

// Alerts' texts are long and soon out of date, so a saved board has only its rows' marks.
export function keepBoard({ alerts, alertFeed, ...board }, now) {
  store([board], now);
}

// A card lacks what a board's header offers, so that is carried over.
function withHeader(card, { lines, callingPoints, opposite } = {}) {
  return { lines, callingPoints, opposite, ...card };
}

export function keepCards({ stopIds, boards, updatedAt }, now) {
  // A stop that has been merged into another comes back under that one's id, so it is gone too.
  const missing = stopIds.filter((stopId) => !boardOf({ boards }, stopId));
  const saved = useLastBoards.getState();
  store(
    boards.map((card) => withHeader({ ...card, updatedAt }, boardOf(saved, card.stop.id))),
    now,
  );
  if (String(missing) !== String(saved.goneStopIds))
    useLastBoards.setState({ goneStopIds: missing });
}

export function useLastBoard(stopId) {
  return useLastBoards((saved) => boardOf(saved, stopId));
}
