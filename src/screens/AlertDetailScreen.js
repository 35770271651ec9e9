import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ConnectionBar, EmptyState, NoAnswer, Screen } from '../components';
import { space } from '../config/theme';
import { AffectedStops } from '../features/alerts/AffectedStops';
import { AlertDetails } from '../features/alerts/AlertDetails';
import { markRead } from '../features/alerts/readAlerts';
import { useAlert } from '../features/alerts/useAlerts';
import { MINUTE_MS } from '../format/time';
import { useNow } from '../hooks/useNow';

function AlertBody({ query, onOpenStop }) {
  const now = useNow(MINUTE_MS);
  const alert = query.data?.alert;

  const { id, severity } = alert ?? {};
  useEffect(() => {
    if (id) markRead([{ id, severity }]);
  }, [id, severity]);

  if (query.error?.code === 'not_found') {
    return (
      <EmptyState
        icon={BellOff}
        tone="neutral"
        title="This alert is over"
        text="It has ended, or its author has withdrawn it."
      />
    );
  }
  if (!alert) return <NoAnswer query={query} subject="this alert" />;
  return (
    <>
      <ConnectionBar query={query} subject="this alert" />
      <ScrollView key={id} tabIndex={0} contentContainerStyle={styles.content}>
        <AlertDetails alert={alert} now={now} />
        {alert.stops && <AffectedStops alert={alert} onOpen={onOpenStop} />}
      </ScrollView>
    </>
  );
}

export function AlertDetailScreen({ route: { params }, navigation }) {
  const query = useAlert(params.alertId);
  return (
    <Screen title="Service alert">
      <AlertBody query={query} onOpenStop={(stopId) => navigation.push('StopBoard', { stopId })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xl },
});
