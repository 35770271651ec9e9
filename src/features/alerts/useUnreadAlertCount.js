import { MINUTE_MS } from '../../format/time';
import { useNow } from '../../hooks/useNow';
import { isInForce } from './alertPeriods';
import { useIsUnread } from './readAlerts';
import { useRiderAlerts } from './useAlerts';

export function useUnreadAlertCount() {
  const { favourites, nearby } = useRiderAlerts();
  const now = useNow(MINUTE_MS);
  const isUnread = useIsUnread();
  const unread = [...favourites, ...nearby].filter((one) => isInForce(one, now) && isUnread(one));
  return new Set(unread.map(({ id }) => id)).size;
}
