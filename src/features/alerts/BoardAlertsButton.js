import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { CountBadge, IconButton } from '../../components';
import { colours, tones } from '../../config/theme';
import { MINUTE_MS } from '../../format/time';
import { plural } from '../../format/words';
import { useNow } from '../../hooks/useNow';
import { inOrder } from './alertOrder';
import { isInForce } from './alertPeriods';
import { SEVERITIES } from './severities';

function describe(alerts, feed, now) {
  const ordered = inOrder(alerts, now);
  const inForce = ordered.filter((alert) => isInForce(alert, now));
  if (inForce.length > 0) {
    const { severity } = inForce[0];
    return {
      icon: SEVERITIES[severity].icon,
      colour: tones[severity].colour,
      badge: inForce.length,
      label: `${plural(inForce.length, 'alert')} at this stop`,
    };
  }
  if (feed === 'failed') return { badge: '?', label: "Couldn't check this stop's alerts" };
  if (ordered.length === 0) return { label: "This stop's alerts" };
  return {
    badge: ordered.length,
    label: `${plural(ordered.length, 'alert')} coming up at this stop`,
  };
}

export function BoardAlertsButton({ stopId, alerts = [], feed }) {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { icon = Bell, colour = colours.muted, badge, label } = describe(alerts, feed, now);
  const open = () => navigation.navigate('StopAlerts', { stopId });
  return (
    <View>
      <IconButton icon={icon} colour={colour} label={label} onPress={open} />
      {Boolean(badge) && <CountBadge count={badge} colour={colour} style={styles.badge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { top: 0, right: 0 },
});
