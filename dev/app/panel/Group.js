import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '../../../src/components';
import { space } from '../../../src/config/theme';

export const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

export function Group({ title, children }) {
  return (
    <View role="group" aria-label={title}>
      <SectionLabel style={styles.title}>{title}</SectionLabel>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.sm, paddingBottom: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: space.lg },
});
