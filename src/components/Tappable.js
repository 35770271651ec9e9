import { Pressable, StyleSheet } from 'react-native';
import { colours, TOUCH_SIZE } from '../config/theme';

// A row or card that can be tapped. Pressed, it takes the page colour, on which all text stays readable.
export function Tappable({ label, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE },
  pressed: { backgroundColor: colours.page },
});
