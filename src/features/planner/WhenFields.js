import { Segments } from '../../components';
import { MINUTE_MS } from '../../format/time';
import { useNow } from '../../hooks/useNow';
import { DateTimeField } from './DateTimeField';
import { suggestedTime, timeRange } from './planForm';

const TIMINGS = [
  { value: 'now', label: 'Leave now' },
  { value: 'departAt', label: 'Depart at' },
  { value: 'arriveBy', label: 'Arrive by' },
];

export function WhenFields({ form, onEdit }) {
  const now = useNow(MINUTE_MS);

  function chooseTiming(timing) {
    const time = timing === 'now' ? null : Math.max(form.time || 0, suggestedTime(timing, now));
    if (timing !== form.timing) onEdit({ timing, time });
  }

  return (
    <>
      <Segments label="When" options={TIMINGS} value={form.timing} onChange={chooseTiming} />
      {form.timing !== 'now' && (
        <DateTimeField
          label="Date and time"
          value={form.time}
          range={timeRange(now)}
          onChange={(time) => onEdit({ time })}
        />
      )}
    </>
  );
}
