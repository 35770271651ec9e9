import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Text } from '../../components';
import { colours, radius, space } from '../../config/theme';

// Far enough that a scroll which drifts sideways removes nothing.
const REMOVE_AFTER = 120;

function renderUnderside() {
  return (
    <View aria-hidden style={styles.underside}>
      <Trash size={22} color={colours.surface} />
      <Text weight="semibold" colour={colours.surface}>
        Remove
      </Text>
    </View>
  );
}

export function SwipeToRemove({ onSwiping, onRemove, children }) {
  return (
    <Swipeable
      renderRightActions={renderUnderside}
      rightThreshold={REMOVE_AFTER}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableOpen={onRemove}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  underside: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginVertical: 6,
    paddingRight: space.lg,
    borderRadius: radius.card,
    backgroundColor: colours.severe,
  },
});
