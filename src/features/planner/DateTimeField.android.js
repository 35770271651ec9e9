import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Chip } from '../../components';
import { clockTime, inLondon } from '../../format/time';
import { DateTimeFrame, pickerProps } from './DateTimeFrame';

// Android has one dialog for a date and another for a time. Each keeps the other's part of `value`.
export function DateTimeField(field) {
  const open = (mode) =>
    DateTimePickerAndroid.open({ ...pickerProps(field), mode, is24Hour: true });
  const date = inLondon(field.value).toFormat('ccc d LLL');
  const time = clockTime(field.value);
  return (
    <DateTimeFrame>
      <Chip label={date} aria-label={`Date: ${date}`} onPress={() => open('date')} />
      <Chip label={time} aria-label={`Time: ${time}`} onPress={() => open('time')} />
    </DateTimeFrame>
  );
}
