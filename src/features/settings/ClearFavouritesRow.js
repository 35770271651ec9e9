import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Dialog, ListRow, Text } from '../../components';
import { colours, space } from '../../config/theme';
import { plural } from '../../format/words';
import { showToast } from '../../services/toast';
import { clearFavourites } from '../favourites/favouriteActions';
import { useFavourites } from '../favourites/favouritesStore';

export function ClearFavouritesRow() {
  const count = useFavourites(({ favourites }) => favourites.length);
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  const savedStops = plural(count, 'saved stop');

  function confirm() {
    close();
    clearFavourites();
    showToast('Favourites cleared');
  }

  return (
    <>
      <ListRow
        icon={Trash}
        tone={count > 0 ? 'severe' : 'neutral'}
        title="Clear favourites"
        subtitle={count > 0 ? savedStops : 'No saved stops'}
        disabled={count === 0}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog title="Clear favourites?" onClose={close}>
          <ScrollView contentContainerStyle={styles.question}>
            <Text
              variant="prose"
              colour={colours.muted}
            >{`This removes ${savedStops} from this phone. It can't be undone.`}</Text>
            <Button variant="danger" label="Clear all" onPress={confirm} />
            <Button variant="secondary" label="Cancel" onPress={close} />
          </ScrollView>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.md, padding: space.lg, paddingTop: 0 },
});
