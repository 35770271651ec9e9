import LocateOff from 'lucide-react-native/icons/locate-off';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components';
import { space } from '../../config/theme';
import { useRiderLocation } from './LocationProvider';

// Offers location on a screen that works without it. `gain` says what it would add.
export function LocationOffNotice({ gain }) {
  const { permission, enable } = useRiderLocation();
  if (permission === 'granted') return null;
  const action = { label: 'Enable location', onPress: enable };
  return (
    <Notice
      icon={LocateOff}
      text="Location is off"
      detail={gain}
      action={action}
      rounded
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg, marginVertical: space.xs },
});
