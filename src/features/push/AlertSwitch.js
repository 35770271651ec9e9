import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { Notice, SwitchRow } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../settings/settingsStore';
import { switchPushesOff, switchPushesOn } from './alertPushes';

export function AlertSwitch() {
  const { push, location } = useServices();
  const isOn = useSettings((settings) => settings.favouriteAlertsOn);
  const attempt = useMutation({ mutationFn: () => switchPushesOn(push) });

  return (
    <>
      <SwitchRow
        icon={Bell}
        title="Alert notifications for favourites"
        subtitle="When a warning or severe alert starts"
        isOn={isOn || attempt.isPending}
        disabled={attempt.isPending}
        onChange={(wanted) => (wanted ? attempt.mutate() : switchPushesOff())}
      />
      {attempt.data === false && (
        <Notice
          tone="warning"
          text="Notifications are off for Stopside"
          detail="Allow them in your phone's settings, then switch this on."
          action={{ label: 'Open settings', onPress: location.openSettings }}
        />
      )}
      {attempt.isError && (
        <Notice
          tone="warning"
          text="Couldn't switch notifications on"
          detail="Check your connection."
          action={{ label: 'Retry', onPress: attempt.mutate }}
        />
      )}
    </>
  );
}
