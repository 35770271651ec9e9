import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { OUTSIDE_COVERAGE } from '../format/words';
import { retryOf } from './ConnectionBar';
import { EmptyState } from './EmptyState';
import { LoadingRows } from './LoadingRows';

// Takes the place of content that a query has not brought: loading, offline, refused or failed.
export function NoAnswer({ query, subject = 'departures' }) {
  if (query.isLoading || !query.problem) return <LoadingRows label={`Loading ${subject}`} />;

  if (query.problem === 'offline') {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title="Offline"
        text={`We'll load ${subject} as soon as you're connected.`}
      />
    );
  }
  if (query.problem === 'refused') {
    const { code, message } = query.error;
    const words = code === 'outside_coverage' ? OUTSIDE_COVERAGE : { title: message };
    return <EmptyState icon={MapPinOff} tone="neutral" {...words} />;
  }
  return (
    <EmptyState
      icon={CircleAlert}
      tone="warning"
      title={`Couldn't load ${subject}`}
      text="Check your signal, then try again."
      action={retryOf(query)}
    />
  );
}
