import BottomSheet from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { colours, radius, shadows, space } from '../config/theme';

function Ground({ style }) {
  return <View style={[style, styles.ground]} />;
}

function Handle() {
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

// By default the library makes the whole sheet one slider, which hides its rows from VoiceOver.
export function Sheet(props) {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enableDynamicSizing={false}
      animateOnMount={false}
      backgroundComponent={Ground}
      handleComponent={Handle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ground: {
    pointerEvents: 'none',
    backgroundColor: colours.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    ...shadows.sheet,
  },
  grip: { alignItems: 'center', paddingVertical: space.sm },
  handle: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colours.outline },
});
