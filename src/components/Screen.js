import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, space, textScale } from '../config/theme';
import { BackButton } from './BackButton';
import { Button } from './Button';
import { HeaderBadge } from './LineBadge';
import { SettingsButton } from './SettingsButton';
import { Text } from './Text';

// A longer title is set smaller, or the header would take half of a small phone.
const LONG_TITLE_CHARACTERS = 28;

function Title({ text }) {
  const isLong = text.length > LONG_TITLE_CHARACTERS;
  return (
    <Text
      role="heading"
      variant={isLong ? 'heading' : 'title'}
      weight="bold"
      maxFontSizeMultiplier={isLong ? 1.15 : textScale.bar}
    >
      {text}
    </Text>
  );
}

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
        maxFontSizeMultiplier={textScale.bar}
        style={styles.body}
      >
        {text}
      </Text>
    </View>
  );
}

// A screen pushed on the stack. `line` gives its title a badge, and `below` is a part of the header
// under the title, such as filters.
export function Screen({
  title,
  subtitle,
  subtitleIcon,
  line,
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
          {line && <HeaderBadge line={line} />}
          <View style={styles.titles}>
            <Title text={title} />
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

// The footer that holds a screen's main button.
export function ButtonFooter({ children, ...button }) {
  return (
    <View style={styles.footer}>
      {children}
      <Button {...button} />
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
          maxFontSizeMultiplier={textScale.bar}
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
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
});
