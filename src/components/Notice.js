import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { radius, space, textScale, tones, TOUCH_SIZE } from '../config/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Text } from './Text';

export function Notice({ tone = 'info', icon: Icon, text, detail, action, rounded, style }) {
  const { colour, tint } = tones[tone];
  const isStacked = useHasLargeText();
  return (
    <View
      style={[
        styles.notice,
        isStacked && styles.stacked,
        rounded && styles.rounded,
        { backgroundColor: tint },
        style,
      ]}
    >
      {Icon && !isStacked && <Icon size={18} color={colour} />}
      <View aria-live="polite" style={[styles.words, !isStacked && styles.filling]}>
        <Text weight="medium" maxFontSizeMultiplier={textScale.bar}>
          {text}
        </Text>
        {Boolean(detail) && (
          <Text variant="detail" maxFontSizeMultiplier={textScale.bar}>
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          aria-busy={action.busy}
          onPress={() => action.onPress()}
          style={({ pressed }) => [
            styles.action,
            !isStacked && styles.beside,
            pressed && styles.pressed,
          ]}
        >
          {action.busy ? (
            <ActivityIndicator aria-hidden color={colour} />
          ) : (
            <Text weight="bold" colour={colour} centred maxFontSizeMultiplier={textScale.bar}>
              {action.label}
            </Text>
          )}
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  rounded: { borderRadius: radius.card },
  stacked: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between', rowGap: 0 },
  words: { maxWidth: '100%', paddingVertical: space.sm },
  filling: { flex: 1 },
  beside: { maxWidth: '40%' },
  action: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,

    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
