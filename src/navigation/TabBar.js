import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { CountBadge, Text } from '../components';
import { colours, radius, shadows, space } from '../config/theme';
import { useUnreadAlertCount } from '../features/alerts/useUnreadAlertCount';

const ICONS = { Nearby: MapPin, Search, Plan: Route, Favourites: Star, Alerts: Bell };

// VoiceOver gives the role "tab" no trait, so it would not sound like something to tap.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

function TabButton({ name, isCurrent, unread, onPress }) {
  const Icon = ICONS[name];
  const colour = isCurrent ? colours.action : colours.muted;
  return (
    <Pressable
      role={TAB_ROLE}
      testID={`tab-${name}`}
      aria-selected={isCurrent}
      aria-label={unread ? `${name}, ${unread} unread` : name}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={[styles.rule, isCurrent && styles.currentRule]} />
      <View style={[styles.lozenge, isCurrent && styles.currentLozenge]}>
        <Icon size={23} color={colour} />
        {unread > 0 && <CountBadge count={unread} colour={colours.severe} style={styles.badge} />}
      </View>
      <Text variant="caption" weight="semibold" colour={colour} maxFontSizeMultiplier={1.1}>
        {name}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const unreadAlerts = useUnreadAlertCount();

  function open(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isCurrent={index === state.index}
          unread={route.name === 'Alerts' ? unreadAlerts : 0}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colours.surface, ...shadows.sheet },
  tab: { flex: 1, minHeight: 64, alignItems: 'center', gap: space.xxs },
  pressed: { opacity: 0.7 },
  rule: { width: 24, height: 3, marginBottom: space.xxs, borderRadius: radius.pill },
  currentRule: { backgroundColor: colours.action },
  lozenge: {
    width: 50,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.floating,
    backgroundColor: colours.surface,
  },
  currentLozenge: { backgroundColor: colours.actionTint },
  badge: { top: -3, left: 27 },
});
