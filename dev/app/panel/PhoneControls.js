import { Chip } from '../../../src/components';
import { PURCHASE_OUTCOMES, useDevSettings } from '../devSettings';
import { capitalised, Group } from './Group';

const SWITCHES = {
  adsFail: 'Ads fail',
  ownsProduct: 'Already purchased',
  refusesNotifications: 'Notifications refused',
};

export function PhoneControls() {
  const settings = useDevSettings();
  return (
    <>
      <Group title="Purchase outcome">
        {PURCHASE_OUTCOMES.map((purchaseOutcome) => (
          <Chip
            key={purchaseOutcome}
            label={capitalised(purchaseOutcome)}
            selected={purchaseOutcome === settings.purchaseOutcome}
            onPress={() => useDevSettings.setState({ purchaseOutcome })}
          />
        ))}
      </Group>
      <Group title="This phone">
        {Object.entries(SWITCHES).map(([name, label]) => (
          <Chip
            key={name}
            role="checkbox"
            label={label}
            selected={settings[name]}
            onPress={() => useDevSettings.setState({ [name]: !settings[name] })}
          />
        ))}
      </Group>
    </>
  );
}
