import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet } from 'react-native';
import { Card } from '../../components';
import { colours, space } from '../../config/theme';
import { inLondon } from '../../format/time';

// What both phones' pickers take. They show British time, wherever the phone thinks it is.
export const pickerProps = ({ value, range, onChange }) => ({
  value: new Date(value),
  minimumDate: new Date(range.first),
  maximumDate: new Date(range.last),
  timeZoneName: inLondon(value).zoneName,
  onValueChange: (_event, date) => onChange(date.getTime()),
});

export function DateTimeFrame({ children }) {
  return (
    <Card style={styles.frame}>
      <CalendarClock size={20} color={colours.action} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    paddingHorizontal: space.lg,
  },
});
