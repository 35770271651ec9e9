import { StyleSheet, View } from 'react-native';
import { colours, radius } from '../config/theme';
import { Text } from './Text';

// Sits on the corner of an icon, whose own label says the count.
export function CountBadge({ count, colour, style }) {
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colour }, style]}>
      <Text variant="caption" weight="bold" colour={colours.surface} allowFontScaling={false}>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.surface,
    pointerEvents: 'none',
  },
});
