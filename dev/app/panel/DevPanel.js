import { ScrollView, StyleSheet } from 'react-native';
import { colours, space } from '../../../src/config/theme';
import { AlertControls } from './AlertControls';
import { FaultControls } from './FaultControls';
import { PhoneControls } from './PhoneControls';
import { RiderControls } from './RiderControls';

export function DevPanel() {
  return (
    <ScrollView testID="dev-panel" style={styles.panel}>
      <RiderControls />
      <AlertControls />
      <FaultControls />
      <PhoneControls />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '30%', marginBottom: space.xs, backgroundColor: colours.page },
});
