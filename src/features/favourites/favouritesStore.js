import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { createDeviceStore, listOf } from '../../services/deviceStore';

const MAX_FAVOURITES = 50;

// The stop's id is all that cannot be made again, so an entry that still has one is mended.
const favourite = z.object({
  id: z.string().catch(() => randomUUID()),
  stopId: z.string().regex(/^[\w:.-]{1,64}$/),
  stopName: z.string().catch('Saved stop'),
  position: z.number().catch(MAX_FAVOURITES),
  createdAt: z.string().optional().catch(undefined),
});

function numbered(favourites) {
  return favourites
    .filter(
      (entry, index) => favourites.findIndex(({ stopId }) => stopId === entry.stopId) === index,
    )
    .map((entry, position) => ({ ...entry, position }));
}

export const useFavourites = createDeviceStore('favourites', {
  favourites: listOf(favourite).transform(numbered).catch([]),
});

const current = () => useFavourites.getState().favourites;
const without = (stopId) => current().filter((entry) => entry.stopId !== stopId);
const save = (favourites) => useFavourites.setState({ favourites: numbered(favourites) });

function place(entry, position) {
  const others = without(entry.stopId);
  save([...others.slice(0, position), entry, ...others.slice(position)]);
}

// Returns false when the list is full.
export function insertFavourite(entry) {
  if (current().some(({ stopId }) => stopId === entry.stopId)) return true;
  if (current().length >= MAX_FAVOURITES) return false;
  place(entry, entry.position);
  return true;
}

export function addFavourite(stop, now) {
  return insertFavourite({
    id: randomUUID(),
    stopId: stop.id,
    stopName: stop.name,
    position: current().length,
    createdAt: new Date(now).toISOString(),
  });
}

export function removeFavourite(stopId) {
  save(without(stopId));
}

export function moveFavourite(from, to) {
  place(current()[from], to);
}

export function useIsFavourite(stopId) {
  return useFavourites(({ favourites }) => favourites.some((entry) => entry.stopId === stopId));
}

// Sorted, so that reordering the cards changes no request.
export function useFavouriteStopIds() {
  return useFavourites(
    useShallow(({ favourites }) => favourites.map((entry) => entry.stopId).sort()),
  );
}
