import DateTimePicker from '@react-native-community/datetimepicker';
import { colours } from '../../config/theme';
import { DateTimeFrame, pickerProps } from './DateTimeFrame';

// iOS. `value` and the `range`'s first and last are epoch milliseconds.
export function DateTimeField({ label, ...field }) {
  return (
    <DateTimeFrame>
      <DateTimePicker
        {...pickerProps(field)}
        mode="datetime"
        display="compact"
        locale="en-GB"
        themeVariant="light"
        accentColor={colours.action}
        accessibilityLabel={label}
      />
    </DateTimeFrame>
  );
}
