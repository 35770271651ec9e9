import { StyleSheet, Switch, View } from 'react-native';
import { colours } from '../config/theme';
import { ListRow } from './ListRow';

// The whole row is the switch, as the platform's own is too small for a thumb.
export function SwitchRow({ title, subtitle, isOn, onChange, ...row }) {
  const picture = (
    <View aria-hidden inert style={styles.picture}>
      <Switch
        value={isOn}
        trackColor={{ true: colours.action, false: colours.outline }}
        thumbColor={colours.surface}
        activeThumbColor={colours.surface}
        style={styles.switch}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      label={title}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      trailing={picture}
      onPress={() => onChange(!isOn)}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  switch: { height: 28 },
});
