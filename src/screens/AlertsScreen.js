import CheckCheck from 'lucide-react-native/icons/check-check';
import { IconButton, TabScreen } from '../components';
import { AlertList } from '../features/alerts/AlertList';
import { tabSections } from '../features/alerts/alertOrder';
import { markRead, useIsUnread } from '../features/alerts/readAlerts';
import { useRiderAlerts } from '../features/alerts/useAlerts';
import { FavouritesOnlyNotice, NowhereToCheck } from '../features/alerts/WithoutPosition';
import { MINUTE_MS } from '../format/time';
import { useNow } from '../hooks/useNow';

export function AlertsScreen() {
  const { queries, ...alerts } = useRiderAlerts();
  const now = useNow(MINUTE_MS);
  const isUnread = useIsUnread();
  const sections = tabSections(alerts, now);
  const unread = sections.flatMap(({ data }) => data).filter(isUnread);
  const markAll = unread.length > 1 && (
    <IconButton icon={CheckCheck} label="Mark all as read" onPress={() => markRead(unread)} />
  );

  return (
    <TabScreen title="Alerts" actions={markAll}>
      {queries.length === 0 ? (
        <NowhereToCheck />
      ) : (
        <>
          <FavouritesOnlyNotice />
          <AlertList sections={sections} queries={queries} now={now} />
        </>
      )}
    </TabScreen>
  );
}
