import { StyleSheet, View } from 'react-native';
import { colours, radius, shadows, space } from '../config/theme';

export function Card({ padded, style, ...props }) {
  return <View style={[styles.card, padded && styles.padded, style]} {...props} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colours.surface,
    borderRadius: radius.card,
    overflow: 'hidden',
    ...shadows.card,
  },
  padded: { padding: space.lg },
  divider: { height: 1, marginLeft: space.lg, backgroundColor: colours.hairline },
});
