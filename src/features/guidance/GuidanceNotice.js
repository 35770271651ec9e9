import BellOff from 'lucide-react-native/icons/bell-off';
import CircleX from 'lucide-react-native/icons/circle-x';
import LocateOff from 'lucide-react-native/icons/locate-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ConnectionBar, Notice } from '../../components';
import { locationTrouble } from '../location/locationTrouble';
import { NO_ROUTE, planFailure } from '../planner/planWords';
import { isPrecise } from './legGeometry';
import { rideName } from './stepWords';

function outcomeOf({ isPending, isEmpty, error }) {
  if (isPending) return 'Finding another way…';
  return isEmpty ? NO_ROUTE : error && planFailure(error);
}

// One notice at a time: the one that most needs the rider's attention.
export function GuidanceNotice({ guidance }) {
  const { step, rider, tripQuery, reminder, replanning, replanReason } = guidance;
  const replan = { label: 'Re-plan', onPress: replanning.replan, busy: replanning.isPending };

  if (replanning.cancelled && !(replanning.isReplaced && replanReason)) {
    const text = `${rideName(replanning.cancelled)} is cancelled`;
    const next = replanning.isReplaced
      ? { detail: 'Here is your new plan.', action: { label: 'OK', onPress: replanning.dismiss } }
      : { detail: outcomeOf(replanning), action: replan };
    return <Notice tone="severe" icon={CircleX} text={text} {...next} />;
  }
  if (replanReason) {
    const text =
      replanReason === 'strayed' ? "You're off the route" : `${rideName(step.ride)} has left`;
    return (
      <Notice
        tone="warning"
        icon={RouteOff}
        text={text}
        detail={outcomeOf(replanning)}
        action={replan}
      />
    );
  }
  if (tripQuery.problem && tripQuery.data)
    return <ConnectionBar query={tripQuery} subject="live times" />;
  if (tripQuery.problem === 'offline') {
    return <Notice tone="neutral" icon={WifiOff} text="Offline" detail="Times are as planned." />;
  }

  const detail = 'Tap Next as you finish each step.';
  if (rider.permission !== 'granted') {
    const { title, action } = locationTrouble(rider);
    return <Notice icon={LocateOff} text={title} detail={detail} action={action} />;
  }
  if (rider.failed || (rider.position && !isPrecise(rider.position))) {
    return <Notice icon={LocateOff} text="We can't tell exactly where you are" detail={detail} />;
  }
  if (!reminder.isBlocked) return null;
  return (
    <Notice icon={BellOff} text="Notifications are off" detail="Watch this screen for your stop." />
  );
}
