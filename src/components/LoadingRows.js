import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../config/theme';

const TEXT_WIDTHS = ['70%', '50%', '80%', '60%'];

export function LoadingRows({ label = 'Loading', count = 6, small }) {
  return (
    <View accessible role="progressbar" aria-label={label}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.row, small && styles.small, { opacity: 1 - index / (count + 1) }]}
        >
          <View style={styles.block} />
          <View style={styles.middle}>
            <View style={[styles.text, { width: TEXT_WIDTHS[index % TEXT_WIDTHS.length] }]} />
          </View>
          <View style={styles.block} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  small: { paddingVertical: 10 },
  block: { width: 46, height: 30, borderRadius: radius.badge, backgroundColor: colours.border },
  middle: { flex: 1 },
  text: { height: 14, borderRadius: radius.pill, backgroundColor: colours.border },
});
