import Star from 'lucide-react-native/icons/star';
import { EmptyState, TabScreen } from '../components';
import { FavouriteList } from '../features/favourites/FavouriteList';
import { useFavourites } from '../features/favourites/favouritesStore';

export function FavouritesScreen() {
  const favourites = useFavourites((saved) => saved.favourites);
  return (
    <TabScreen title="Favourites">
      {favourites.length > 0 ? (
        <FavouriteList favourites={favourites} />
      ) : (
        <EmptyState
          icon={Star}
          title="No favourites yet"
          text="Tap the star on any stop to save it here."
        />
      )}
    </TabScreen>
  );
}
