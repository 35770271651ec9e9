import LocateOff from 'lucide-react-native/icons/locate-off';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components';
import { space } from '../../config/theme';
import { useRiderLocation } from './LocationProvider';
import { locationTrouble } from './locationTrouble';

// Offers location on a screen that works without it. `gain` says what it would add.
export function LocationOffNotice({ gain }) {
  const rider = useRiderLocation();
  if (rider.permission === 'granted') return null;
  const { title, action } = locationTrouble(rider);
  return (
    <Notice
      icon={LocateOff}
      text={title}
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
