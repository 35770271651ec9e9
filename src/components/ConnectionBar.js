import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { clockTimeAndDay, MINUTE_MS } from '../format/time';
import { useNow } from '../hooks/useNow';
import { Notice } from './Notice';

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
  const retry = { label: 'Retry', onPress: query.refetch, busy: query.isFetching };
  return (
    <Notice
      tone="warning"
      icon={CircleAlert}
      text={`Couldn't load ${subject}`}
      action={retry}
      {...look}
    />
  );
}
