import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, space } from '../config/theme';
import { BackButton } from './BackButton';
import { SettingsButton } from './SettingsButton';
import { Text } from './Text';

// Headers do not scroll, so their text grows less than the content's.
const HEADER_TEXT_SCALE = 1.4;

function Subtitle({ icon: Icon, text }) {
  return (
    <View style={styles.subtitle}>
      {Icon && (
        <View>
          <Icon size={15} color={colours.action} />
        </View>
      )}
      <Text
        variant="detail"
        colour={colours.muted}
        maxFontSizeMultiplier={HEADER_TEXT_SCALE}
        style={styles.body}
      >
        {text}
      </Text>
    </View>
  );
}

// A screen pushed on the stack. `below` is a part of the header under its title, such as filters.
export function Screen({
  title,
  subtitle,
  subtitleIcon,
  leading,
  actions,
  below,
  footer,
  white,
  children,
}) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, white && styles.white, { paddingBottom: insets.bottom }]}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={styles.bar}>
          <BackButton />
          {leading}
          <View style={styles.titles}>
            <Text role="heading" variant="title" maxFontSizeMultiplier={HEADER_TEXT_SCALE}>
              {title}
            </Text>
            {Boolean(subtitle) && <Subtitle icon={subtitleIcon} text={subtitle} />}
          </View>
          {actions}
        </View>
        {below}
      </View>
      <View style={styles.body}>{children}</View>
      {footer}
    </View>
  );
}

export function TabScreen({ title, actions, white, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, white && styles.white, { paddingTop: insets.top }]}>
      <View style={[styles.bar, styles.tabBar]}>
        <Text
          role="heading"
          variant="pageTitle"
          maxFontSizeMultiplier={HEADER_TEXT_SCALE}
          style={styles.body}
        >
          {title}
        </Text>
        {actions}
        <SettingsButton />
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.page },
  white: { backgroundColor: colours.surface },
  header: {
    backgroundColor: colours.surface,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  tabBar: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md },
  titles: { flex: 1, paddingHorizontal: space.sm, gap: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  body: { flex: 1 },
});
