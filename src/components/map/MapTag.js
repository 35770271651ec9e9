import { StyleSheet, View } from 'react-native';
import { colours, radius, shadows, space } from '../../config/theme';
import { Text } from '../Text';

// Words on the map are views: a text layer would need glyphs, which Google's tiles do not supply.
export function MapTag({ text, colour = colours.ink, tint = colours.surface }) {
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      <Text
        variant="caption"
        weight="semibold"
        colour={colour}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: 150,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    ...shadows.card,
  },
});
