import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { EmptyState } from '../../components';
import { clockTimeAndDay } from '../../format/time';
import { uncoveredWords } from './alertCoverage';

export const COULD_NOT_CHECK = "Couldn't check for alerts";

// An empty list has three meanings, and only one of them is good news.
export function NoAlerts({ coverage, couldNotCheck, retry, now }) {
  if (couldNotCheck) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="warning"
        title={COULD_NOT_CHECK}
        text="There may be disruption that we can't see just now."
        action={retry}
      />
    );
  }
  const checked = coverage.checkedAt && `Checked at ${clockTimeAndDay(coverage.checkedAt, now)}.`;
  const lines = (...sentences) => sentences.filter(Boolean).join(' ');
  if (coverage.state === 'none') {
    return (
      <EmptyState
        icon={BellOff}
        tone="neutral"
        title="No alert feed for this area"
        text={lines(
          uncoveredWords(coverage),
          'Ask the operator about disruption.',
          coverage.checked && !coverage.isPatchy && `Nothing is reported for ${coverage.checked}.`,
        )}
      />
    );
  }
  return (
    <EmptyState
      icon={CircleCheck}
      tone="live"
      title="No alerts reported"
      text={lines(checked, uncoveredWords(coverage))}
    />
  );
}
