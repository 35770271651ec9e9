import { DateTime } from 'luxon';
import { colours, fonts, TOUCH_SIZE } from '../../config/theme';
import { inLondon } from '../../format/time';
import { DateTimeFrame } from './DateTimeFrame';

const toText = (time) => inLondon(time).toFormat("yyyy-MM-dd'T'HH:mm");

// The phones' picker has no web build. A half-typed value is reported as NaN.
export function DateTimeField({ label, value, range, onChange }) {
  const { zone } = inLondon(range.first);
  return (
    <DateTimeFrame>
      <input
        type="datetime-local"
        aria-label={label}
        value={Number.isNaN(value) ? '' : toText(value)}
        min={toText(range.first)}
        max={toText(range.last)}
        onChange={(event) => onChange(DateTime.fromISO(event.target.value, { zone }).toMillis())}
        style={inputStyle}
      />
    </DateTimeFrame>
  );
}

const inputStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: TOUCH_SIZE,
  padding: 0,
  border: 0,
  background: 'none',
  color: colours.ink,
  fontFamily: fonts.semibold,
  fontSize: 16,
};
