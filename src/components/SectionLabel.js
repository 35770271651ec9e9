import { StyleSheet } from 'react-native';
import { colours, space } from '../config/theme';
import { Text } from './Text';

export function SectionLabel({ children, style }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      colour={colours.muted}
      style={[styles.label, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
});
