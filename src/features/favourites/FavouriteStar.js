import Star from 'lucide-react-native/icons/star';
import { IconButton } from '../../components';
import { colours } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import { star, unstar } from './favouriteActions';
import { useIsFavourite } from './favouritesStore';

export function FavouriteStar({ stop }) {
  const { serverClock } = useServices();
  return useIsFavourite(stop.id) ? (
    <IconButton
      icon={Star}
      label="Remove from favourites"
      colour={colours.warning}
      fill={colours.star}
      onPress={() => unstar(stop.id)}
    />
  ) : (
    <IconButton
      icon={Star}
      label="Add to favourites"
      colour={colours.muted}
      onPress={() => star(stop, serverClock.now())}
    />
  );
}
