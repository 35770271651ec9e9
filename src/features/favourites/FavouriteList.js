import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { space } from '../../config/theme';
import { plural } from '../../format/words';
import { haptics } from '../../services/haptics';
import { FreshnessStrip } from '../departures/FreshnessStrip';
import { FavouriteCard } from './FavouriteCard';
import { moveFavourite } from './favouritesStore';
import { useFavouriteBoards } from './useFavouriteBoards';

const SOLID_WHILE_DRAGGED = { opacity: 1 };

function drop({ from, to }) {
  haptics.tap();
  moveFavourite(from, to);
}

export function FavouriteList({ favourites }) {
  const query = useFavouriteBoards();
  // The list takes only vertical drags, which leaves sideways ones to the cards.
  const [verticalPan] = useState(() => Gesture.Pan().activeOffsetY([-10, 10]));

  return (
    <>
      <FreshnessStrip query={query} label={plural(favourites.length, 'stop')} />
      <ReorderableList
        testID="favourites"
        data={favourites}
        keyExtractor={(favourite) => favourite.stopId}
        renderItem={({ item }) => (
          <FavouriteCard favourite={item} count={favourites.length} problem={query.problem} />
        )}
        panGesture={verticalPan}
        onReorder={drop}
        cellAnimations={SOLID_WHILE_DRAGGED}
        initialNumToRender={3}
        windowSize={5}
        contentContainerStyle={styles.cards}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { paddingBottom: space.lg },
});
