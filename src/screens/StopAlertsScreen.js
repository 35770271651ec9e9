import { Screen } from '../components';
import { AlertList } from '../features/alerts/AlertList';
import { byTiming } from '../features/alerts/alertOrder';
import { useStopAlerts } from '../features/alerts/useAlerts';
import { useListedStop } from '../features/departures/useListedStop';
import { MINUTE_MS } from '../format/time';
import { dotted } from '../format/words';
import { useNow } from '../hooks/useNow';

const TITLES = { inForce: 'Now', upcoming: 'Coming up' };

export function StopAlertsScreen({ route: { params } }) {
  const query = useStopAlerts(params.stopId);
  const stop = useListedStop(params.stopId);
  const now = useNow(MINUTE_MS);
  return (
    <Screen title="Alerts at this stop" subtitle={dotted(stop?.name, stop?.indicator)}>
      <AlertList
        sections={byTiming(query.data?.alerts ?? [], now, TITLES)}
        queries={[query]}
        stopName={stop?.name}
        now={now}
      />
    </Screen>
  );
}
