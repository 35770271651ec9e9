import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { clockTimeAndDay, MINUTE_MS } from '../format/time';
import { useNow } from '../hooks/useNow';
import { Notice } from './Notice';

export const retryOf = (query) => ({
  label: 'Retry',
  onPress: query.refetch,
  busy: query.isFetching,
});

export function LoadFailure({ query, subject, ...look }) {
  return (
    <Notice
      tone="warning"
      icon={CircleAlert}
      text={`Couldn't load ${subject}`}
      action={retryOf(query)}
      {...look}
    />
  );
}

// Goes with data that is still on show although its last refresh failed.
export function ConnectionBar({ query, subject = 'departures', ...look }) {
  const now = useNow(MINUTE_MS);
  if (!query.problem || !query.data) return null;

  if (query.problem === 'offline') {
    const text = query.updatedAt
      ? `Offline – last updated ${clockTimeAndDay(query.updatedAt, now)}`
      : 'Offline';
    return <Notice tone="neutral" icon={WifiOff} text={text} {...look} />;
  }
  return <LoadFailure query={query} subject={subject} {...look} />;
}
