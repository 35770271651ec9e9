import { StyleSheet, View } from 'react-native';
import { LineBadge, Text } from '../../components';
import { colours, space } from '../../config/theme';

export function AlertLines({ lines, most = lines.length }) {
  if (lines.length === 0) return null;
  return (
    <View style={styles.lines}>
      {lines.slice(0, most).map((line, index) => (
        <LineBadge key={index} line={line} small />
      ))}
      {lines.length > most && (
        <Text variant="caption" colour={colours.muted}>
          +{lines.length - most}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
