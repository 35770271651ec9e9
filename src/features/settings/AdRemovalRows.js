import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ActivityIndicator } from 'react-native';
import { Divider, ListRow, Text } from '../../components';
import { colours } from '../../config/theme';
import { useSettings } from './settingsStore';
import { useAdRemoval } from './useAdRemoval';

const waiting = <ActivityIndicator aria-label="Waiting for the store" color={colours.action} />;

export function AdRemovalRows({ billing }) {
  const adsRemoved = useSettings((settings) => settings.adsRemoved);
  const { price, underWay, purchase, restore } = useAdRemoval(billing);
  const priceTag = (
    <Text variant="heading" colour={colours.action}>
      {price}
    </Text>
  );

  return (
    <>
      {adsRemoved ? (
        <ListRow
          icon={BadgeCheck}
          tone="live"
          title="Ads removed"
          subtitle="Thank you for supporting Stopside"
        />
      ) : (
        <ListRow
          icon={MegaphoneOff}
          title="Remove ads"
          subtitle="Pay once"
          trailing={underWay === 'purchase' ? waiting : priceTag}
          disabled={Boolean(underWay)}
          onPress={purchase}
        />
      )}
      <Divider />
      <ListRow
        icon={RotateCcw}
        title="Restore purchase"
        trailing={underWay === 'restore' && waiting}
        disabled={Boolean(underWay)}
        onPress={restore}
      />
    </>
  );
}
