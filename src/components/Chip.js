import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { colours, radius, space, textScale, TOUCH_SIZE } from '../config/theme';
import { Text } from './Text';

// With `selected` it is one choice of several; without, a small button.
export function Chip({ label, icon: Icon, dot, selected, filled = selected, ...props }) {
  const isChoice = selected !== undefined;
  const colour = filled ? colours.surface : colours.ink;
  return (
    <Pressable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      style={styles.target}
      {...props}
    >
      {({ pressed }) => (
        <View style={[styles.chip, filled && styles.filled, pressed && styles.pressed]}>
          {dot && <View style={[styles.dot, { backgroundColor: dot }]} />}
          {Icon && <Icon size={16} color={colour} />}
          <Text
            weight="semibold"
            colour={colour}
            maxFontSizeMultiplier={textScale.bar}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

export function ChipRow({ label, leading, children }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {leading}
        {leading && children && <View style={styles.rule} />}
        {children && (
          <View role="radiogroup" aria-label={label} style={styles.choices}>
            {children}
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  choices: { flexDirection: 'row', gap: space.sm },
  rule: { width: 1, height: 20, backgroundColor: colours.border },
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  filled: { backgroundColor: colours.action, borderColor: colours.action },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1 },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.surface,
  },
});
