import { Pressable, StyleSheet } from 'react-native';
import { colours, radius, shadows, TOUCH_SIZE } from '../config/theme';

export function IconButton({
  icon: Icon,
  label,
  colour = colours.ink,
  fill = 'none',
  floating,
  style,
  ...props
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.button,
        floating && styles.floating,
        pressed && styles.pressed,
        style,
      ]}
      {...props}
    >
      <Icon size={floating ? 22 : 24} color={colour} fill={fill} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  floating: { backgroundColor: colours.surface, ...shadows.floating },
  pressed: { backgroundColor: colours.hairline },
});
