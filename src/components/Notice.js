import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { radius, space, tones, TOUCH_SIZE } from '../config/theme';
import { Text } from './Text';

export function Notice({ tone = 'info', icon: Icon, text, detail, action, rounded, style }) {
  const { colour, tint } = tones[tone];
  return (
    <View style={[styles.notice, rounded && styles.rounded, { backgroundColor: tint }, style]}>
      {Icon && <Icon size={18} color={colour} />}
      <View aria-live="polite" style={styles.words}>
        <Text weight="medium">{text}</Text>
        {Boolean(detail) && <Text variant="detail">{detail}</Text>}
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          aria-busy={action.busy}
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          {action.busy ? (
            <ActivityIndicator aria-hidden color={colour} />
          ) : (
            <Text weight="bold" colour={colour} centred>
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
  words: { flex: 1, paddingVertical: space.sm },
  action: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
