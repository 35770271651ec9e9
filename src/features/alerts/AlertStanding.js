import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { colours, space, tones } from '../../config/theme';
import { AlertMark } from './AlertMark';
import { windowWords } from './alertPeriods';
import { SEVERITIES } from './severities';

// How bad an alert is, and when.
export function AlertStanding({ alert, now, children }) {
  return (
    <View style={styles.row}>
      <AlertMark severity={alert.severity} size={18} />
      <Text variant="detail" colour={colours.muted} style={styles.words}>
        <Text variant="detail" weight="bold" colour={tones[alert.severity].colour}>
          {SEVERITIES[alert.severity].word}
        </Text>
        {` · ${windowWords(alert, now)}`}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
