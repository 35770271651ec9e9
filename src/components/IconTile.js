import { StyleSheet, View } from 'react-native';
import { tones } from '../config/theme';

export function IconTile({ icon: Icon, tone = 'info', size = 40, round }) {
  const { colour, tint } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.3) };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: tint }]}>
      <Icon size={size / 2} color={colour} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
