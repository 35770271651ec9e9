import { haptics } from '../../services/haptics';
import { showToast } from '../../services/toast';
import { addFavourite, insertFavourite, removeFavourite, useFavourites } from './favouritesStore';
import { useLastBoards } from './lastBoardsStore';

function answer(hadRoom) {
  if (hadRoom) {
    haptics.tap();
  } else {
    haptics.warn();
    showToast('Favourites full');
  }
}

export function star(stop, now) {
  answer(addFavourite(stop, now));
}

export function unstar(stopId) {
  haptics.tap();
  removeFavourite(stopId);
}

export function removeWithUndo(favourite) {
  unstar(favourite.stopId);
  showToast(`Removed ${favourite.stopName}`, {
    action: { label: 'Undo', onPress: () => answer(insertFavourite(favourite)) },
  });
}

export function clearFavourites() {
  useFavourites.setState({ favourites: [] });
  useLastBoards.setState({ boards: [], goneStopIds: [] });
}
