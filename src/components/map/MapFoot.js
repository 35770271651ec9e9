import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { space } from '../../config/theme';

// Sits at the foot of the uncovered map, and rides on a sheet while that is dragged.
export function MapFoot({ mapHeight, covered, sheetTop, children }) {
  const lift = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetTop ? Math.min(0, sheetTop.get() - mapHeight) : -covered }],
  }));
  return <Animated.View style={[styles.foot, lift]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  foot: {
    pointerEvents: 'box-none',
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.sm,
    alignItems: 'flex-end',
    gap: space.sm,
  },
});
