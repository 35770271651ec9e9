import { Pressable, StyleSheet, View } from 'react-native';
import { colours, radius, shadows, space, TOUCH_SIZE } from '../config/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Text } from './Text';

export function Segments({ label, options, value, onChange, style }) {
  const isStacked = useHasLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isStacked && styles.inRow, style]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.target,
              !isStacked && styles.filling,
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.segment, isChosen && styles.chosen]}>
              <Text weight="semibold" colour={isChosen ? colours.ink : colours.muted} centred>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: TOUCH_SIZE / 2, backgroundColor: colours.hairline },
  inRow: { flexDirection: 'row' },
  filling: { flex: 1 },
  target: { minHeight: TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
  },
  chosen: { backgroundColor: colours.surface, ...shadows.card },
  pressed: { opacity: 0.7 },
});
