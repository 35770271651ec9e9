import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, Switch, View } from 'react-native';
import { ListRow, Notice } from '../../components';
import { colours } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../settings/settingsStore';
import { switchPushesOff, switchPushesOn } from './alertPushes';

const TITLE = 'Alert notifications for favourites';

export function AlertSwitch() {
  const { push, location } = useServices();
  const isOn = useSettings((settings) => settings.favouriteAlertsOn);
  const attempt = useMutation({ mutationFn: () => switchPushesOn(push) });

  return (
    <>
      <ListRow
        icon={Bell}
        title={TITLE}
        subtitle="One message when a warning or severe alert starts at a starred stop"
        trailing={
          <View style={styles.target}>
            <Switch
              aria-label={TITLE}
              value={isOn || attempt.isPending}
              disabled={attempt.isPending}
              onValueChange={(wanted) => (wanted ? attempt.mutate() : switchPushesOff())}
              trackColor={{ true: colours.action, false: colours.outline }}
              thumbColor={colours.surface}
              activeThumbColor={colours.surface}
              hitSlop={8}
              style={styles.switch}
            />
          </View>
        }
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

const styles = StyleSheet.create({
  target: { paddingVertical: 8 },
  switch: { height: 31 },
});
