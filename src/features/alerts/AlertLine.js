import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Tappable, Text } from '../../components';
import { space, tones } from '../../config/theme';
import { MINUTE_MS } from '../../format/time';
import { useNow } from '../../hooks/useNow';
import { AlertMark } from './AlertMark';
import { inOrder } from './alertOrder';
import { isInForce } from './alertPeriods';
import { SEVERITIES } from './severities';
import { useOpenAlert } from './useOpenAlert';

// The worst alert in force, on one line, for a screen whose job is something else.
export function AlertLine({ alerts = [], style }) {
  const openAlert = useOpenAlert();
  const now = useNow(MINUTE_MS);
  const [worst] = inOrder(alerts, now);
  if (!worst || !isInForce(worst, now)) return null;
  const { colour, tint } = tones[worst.severity];
  return (
    <Tappable
      label={`${SEVERITIES[worst.severity].word}: ${worst.title}`}
      onPress={() => openAlert(worst)}
      style={[styles.line, { backgroundColor: tint }, style]}
    >
      <AlertMark severity={worst.severity} size={18} />
      <Text weight="medium" numberOfLines={1} style={styles.title}>
        {worst.title}
      </Text>
      <ChevronRight size={18} color={colour} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  title: { flex: 1 },
});
