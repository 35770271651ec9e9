import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import { ButtonFooter, ConnectionBar, NoAnswer, Notice, Screen } from '../components';
import { AlertLine } from '../features/alerts/AlertLine';
import { BOARD_REFRESH_MS } from '../features/departures/useBoard';
import { timingOf } from '../features/trips/tripProgress';
import { TripStopList } from '../features/trips/TripStopList';
import { useTrip } from '../features/trips/useTrip';
import { lineOf } from '../format/lineColours';
import { MODES } from '../format/modes';
import { inLondon } from '../format/time';
import { dotted } from '../format/words';
import { useNow } from '../hooks/useNow';

const STATE_NOTICES = {
  cancelled: { tone: 'severe', icon: CircleX, text: 'This journey is cancelled' },
  finished: { tone: 'neutral', icon: Info, text: 'This journey has finished' },
  signal_lost: { tone: 'warning', icon: Info, text: 'Signal lost. These are timetabled times.' },
};

function TripNotice({ trip: { state, remark } }) {
  if (STATE_NOTICES[state]) return <Notice {...STATE_NOTICES[state]} detail={remark} />;
  return remark ? <Notice tone="warning" icon={Info} text={remark} /> : null;
}

export function TripStopsScreen({ navigation, route: { params } }) {
  const { query, call } = useTrip(params, BOARD_REFRESH_MS);
  const now = useNow();
  if (!query.data) {
    return (
      <Screen title="Trip stops" white>
        <NoAnswer query={query} subject="this journey" />
      </Screen>
    );
  }

  const { trip, alerts } = query.data;
  const timing = timingOf(trip, now, query.problem === 'offline');
  const track = (
    <ButtonFooter
      icon={MapIcon}
      label={`Track this ${MODES[trip.mode].vehicle}`}
      onPress={() => navigation.navigate('Tracking', params)}
    />
  );

  return (
    <Screen
      white
      title={`To ${trip.headsign}`}
      subtitle={dotted(trip.operatorName, inLondon(trip.serviceDate).toFormat('ccc d LLL'))}
      line={lineOf(trip)}
      footer={timing === 'live' && track}
    >
      <ConnectionBar query={query} subject="this journey" />
      {!query.problem && <TripNotice trip={trip} />}
      <AlertLine alerts={alerts} />
      <TripStopList key={trip.id} trip={trip} myCall={call} timing={timing} />
    </Screen>
  );
}
