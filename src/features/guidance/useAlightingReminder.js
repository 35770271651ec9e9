import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { currentStep } from './guidanceModel';
import { selectActiveItinerary, useGuidanceStore } from './guidanceStore';
import { isShown, reminderAction, wantedReminder } from './reminderModel';
import { GET_OFF_NEXT } from './stepWords';

const remember = (reminder) => useGuidanceStore.setState({ reminder });

function createScheduler({ push, clock, serverClock }) {
  // The phone forgets scheduled notifications when the app is force-stopped.
  let isRenewed = false;
  let queue = Promise.resolve();

  async function apply(byServerClock, stopName) {
    // The phone's own clock times a notification, and it may differ from the server's.
    const now = clock.now();
    const wanted = byServerClock && {
      ...byServerClock,
      at: byServerClock.at + now - serverClock.now(),
    };
    const { reminder } = useGuidanceStore.getState();
    const isPending = reminder && !isShown(reminder, now);
    // Noted for good, so that no correction of a clock can bring it round again.
    if (reminder && !isPending && !reminder.hasShown) remember({ ...reminder, hasShown: true });

    const action = reminderAction(reminder, wanted, now);
    if (action === 'keep' && (isRenewed || !isPending)) return;
    isRenewed = true;
    if (isPending) await push.cancelLocal(reminder.id);
    if (action === 'cancel') return remember(null);

    const hasShown = action === 'send';
    const { at } = action === 'keep' ? reminder : wanted;
    const id = await push.scheduleLocal(
      GET_OFF_NEXT,
      `Your stop is ${stopName}.`,
      hasShown ? null : new Date(at),
    );
    return remember({ ride: wanted.ride, at, id, hasShown });
  }

  // One at a time, or two could each schedule a reminder. After a failure, the next tick tries again.
  return (wanted, stopName) => {
    queue = queue.then(() => apply(wanted, stopName)).catch(() => {});
  };
}

// Keeps one notification in step with the ride. While `isPaused`, it is left as it is.
export function useAlightingReminder(situation, isPaused) {
  const services = useServices();
  const [schedule] = useState(() => createScheduler(services));
  const [isAllowed, setAllowed] = useState(true);
  const reminder = useGuidanceStore((state) => state.reminder);
  const wanted = wantedReminder(situation);
  const { ride } = currentStep(situation);
  const hasRide = Boolean(ride);

  useEffect(() => {
    if (hasRide) services.push.requestPermission().then(setAllowed, () => setAllowed(false));
  }, [services, hasRide]);

  useEffect(() => {
    if (!isPaused) schedule(wanted, ride?.toName);
  });

  // It outlives the app being closed, but not the journey.
  useEffect(
    () => () => {
      if (!selectActiveItinerary(useGuidanceStore.getState())) schedule(null);
    },
    [schedule],
  );

  const isDue = Boolean(reminder?.hasShown) && reminder.ride === wanted?.ride;
  return { isDue, isBlocked: hasRide && !isAllowed };
}
