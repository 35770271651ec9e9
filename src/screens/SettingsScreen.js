import Info from 'lucide-react-native/icons/info';
import { Divider, ListRow, Screen, Segments } from '../components';
import { useServices } from '../context/ServicesContext';
import { AlertSwitch } from '../features/push/AlertSwitch';
import { AdRemovalRows } from '../features/settings/AdRemovalRows';
import { ClearFavouritesRow } from '../features/settings/ClearFavouritesRow';
import { Group, Groups } from '../features/settings/Groups';
import { updateSettings, useSettings } from '../features/settings/settingsStore';

const UNITS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export function SettingsScreen({ navigation }) {
  const { billing } = useServices();
  const units = useSettings((settings) => settings.units);

  return (
    <Screen title="Settings">
      <Groups>
        {billing && (
          <Group label="Ads">
            <AdRemovalRows billing={billing} />
          </Group>
        )}
        <Group label="Favourites">
          <AlertSwitch />
          <Divider />
          <ClearFavouritesRow />
        </Group>
        <Group label="Units" padded>
          <Segments
            label="Units"
            options={UNITS}
            value={units}
            onChange={(chosen) => updateSettings({ units: chosen })}
          />
        </Group>
        <Group label="Stopside">
          <ListRow
            icon={Info}
            title="About"
            subtitle="Privacy and data credits"
            chevron
            onPress={() => navigation.navigate('About')}
          />
        </Group>
      </Groups>
    </Screen>
  );
}
