import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { IconTile, Text } from '../../components';
import { colours, space } from '../../config/theme';

const LOOKS = {
  cancelled: { icon: CircleX, tone: 'severe' },
  passed: { icon: ChevronsRight, tone: 'warning' },
  finished: { icon: Flag, tone: 'neutral' },
  lost: { icon: CircleHelp, tone: 'neutral' },
};

export function EndingSummary({ ending }) {
  return (
    <View style={styles.summary}>
      <IconTile {...LOOKS[ending.kind]} size={48} round />
      <View accessible aria-live="polite" style={styles.words}>
        <Text variant="headline">{ending.title}</Text>
        <Text colour={colours.muted}>{ending.text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingTop: space.xs,
  },
  words: { flex: 1 },
});
