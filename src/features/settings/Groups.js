import { ScrollView, StyleSheet } from 'react-native';
import { Card, SectionLabel } from '../../components';
import { space } from '../../config/theme';

export function Groups({ children }) {
  return <ScrollView contentContainerStyle={styles.page}>{children}</ScrollView>;
}

export function Group({ label, padded, children }) {
  return (
    <>
      <SectionLabel style={styles.label}>{label}</SectionLabel>
      <Card padded={padded} style={padded && styles.spaced}>
        {children}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  label: { paddingHorizontal: space.xs, paddingTop: 20 },
  spaced: { gap: space.md },
});
