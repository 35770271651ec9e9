import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../components';
import { colours } from '../../config/theme';
import { endGuidance } from './guidanceStore';

export function Arrived({ itinerary }) {
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon={CircleCheck}
        tone="live"
        title="You've arrived"
        text={itinerary.legs.at(-1).toName}
        action={{ label: 'Done', onPress: endGuidance }}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.surface },
});
