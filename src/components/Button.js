import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { colours, radius, space, TOUCH_SIZE } from '../config/theme';
import { Text } from './Text';

const LOOKS = {
  primary: { fill: colours.action, text: colours.surface },
  secondary: { fill: colours.actionTint, text: colours.actionDeep },
  plain: { fill: 'transparent', text: colours.action },
  danger: { fill: colours.severe, text: colours.surface },
  disabled: { fill: colours.hairline, text: colours.muted },
};

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  small,
  busy,
  disabled,
  style,
  ...props
}) {
  const look = LOOKS[disabled ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      style={({ pressed }) => [
        styles.button,
        small && styles.small,
        { backgroundColor: look.fill },
        pressed && styles.pressed,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={look.text} />
      ) : (
        Icon && <Icon size={18} color={look.text} />
      )}
      <Text
        variant={small ? 'body' : 'heading'}
        weight="semibold"
        colour={look.text}
        centred
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  small: { minHeight: TOUCH_SIZE, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.75 },
});
