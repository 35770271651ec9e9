import { useNavigation } from '@react-navigation/native';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { memo, useState } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Card, ListRow, MODE_ICONS, Notice } from '../../components';
import { colours, space } from '../../config/theme';
import { sentence } from '../../format/words';
import { haptics } from '../../services/haptics';
import { AlertMark } from '../alerts/AlertMark';
import { describeStop, STOP_GONE } from '../departures/boardWords';
import { useOpenDeparture } from '../departures/useOpenDeparture';
import { CardDepartures } from './CardDepartures';
import { removeWithUndo } from './favouriteActions';
import { moveFavourite } from './favouritesStore';
import { useLastBoard, useLastBoards } from './lastBoardsStore';
import { SwipeToRemove } from './SwipeToRemove';

// What dragging and swiping do, for a rider who uses a screen reader.
function spokenActions(favourite, count) {
  function moveTo(position) {
    moveFavourite(favourite.position, position);
    AccessibilityInfo.announceForAccessibility(`Moved to ${position + 1} of ${count}`);
  }

  const actions = [
    favourite.position > 0 && {
      name: 'moveUp',
      label: 'Move up',
      run: () => moveTo(favourite.position - 1),
    },
    favourite.position < count - 1 && {
      name: 'moveDown',
      label: 'Move down',
      run: () => moveTo(favourite.position + 1),
    },
    { name: 'remove', label: 'Remove', run: () => removeWithUndo(favourite) },
  ].filter(Boolean);

  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}

export const FavouriteCard = memo(function FavouriteCard({ favourite, count, problem }) {
  const navigation = useNavigation();
  const board = useLastBoard(favourite.stopId);
  const isGone = useLastBoards(({ goneStopIds }) => goneStopIds.includes(favourite.stopId));
  const openDeparture = useOpenDeparture();
  const [isSwiping, setIsSwiping] = useState(false);
  const drag = useReorderableDrag();
  const name = board?.stop.name ?? favourite.stopName;
  const description = board && describeStop(board.stop);
  const remove = () => removeWithUndo(favourite);

  // Letting go of a swipe is not a tap on whatever is under the finger.
  const unlessSwiping = (action) => (value) => isSwiping || action(value);
  const openStop = () => navigation.navigate('StopBoard', { stopId: favourite.stopId });

  function pickUp() {
    haptics.tap();
    drag();
  }

  return (
    <SwipeToRemove onSwiping={setIsSwiping} onRemove={remove}>
      <Card testID="favourite" style={styles.card}>
        <View style={styles.header}>
          <ListRow
            icon={board && MODE_ICONS[board.stop.mode]}
            title={name}
            subtitle={description}
            label={sentence(name, description, board?.alertSeverity && 'has a service alert')}
            trailing={board?.alertSeverity && <AlertMark severity={board.alertSeverity} />}
            onPress={unlessSwiping(openStop)}
            onLongPress={unlessSwiping(pickUp)}
            style={styles.stop}
            {...spokenActions(favourite, count)}
          />
          <Pressable
            testID="drag-handle"
            aria-hidden
            tabIndex={-1}
            onPressIn={pickUp}
            style={styles.handle}
          >
            <GripVertical size={20} color={colours.outline} />
          </Pressable>
        </View>
        {isGone ? (
          <Notice
            tone="warning"
            icon={MapPinOff}
            text={STOP_GONE}
            action={{ label: 'Remove', onPress: remove }}
          />
        ) : (
          <View style={styles.departures}>
            <CardDepartures board={board} problem={problem} onOpen={unlessSwiping(openDeparture)} />
          </View>
        )}
      </Card>
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginVertical: 6 },
  header: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colours.hairline },
  stop: { flex: 1, minHeight: 64, paddingRight: 0 },
  handle: { width: 48, alignItems: 'center', justifyContent: 'center', touchAction: 'none' },
  departures: { paddingVertical: space.xs },
});
