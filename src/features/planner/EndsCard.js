import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, Tappable, Text } from '../../components';
import { colours, space } from '../../config/theme';
import { HERE } from './planForm';

const ICON_SIZE = 20;

export const ENDS = {
  from: { label: 'From', prompt: 'Choose a starting point', icon: CircleDot },
  to: { label: 'To', prompt: 'Choose a destination', icon: MapPin },
};

function EndField({ end, place, onChoose }) {
  const { label, prompt, icon } = ENDS[end];
  const Icon = place === HERE ? LocateFixed : icon;
  const value = place?.name ?? prompt;
  return (
    <Tappable label={`${label}: ${value}`} onPress={() => onChoose(end)} style={styles.field}>
      <Icon size={ICON_SIZE} color={place ? colours.action : colours.muted} />
      <View style={styles.fill}>
        <Text variant="caption" colour={colours.muted}>
          {label}
        </Text>
        <Text
          variant="heading"
          weight={place ? 'semibold' : 'regular'}
          colour={place ? colours.ink : colours.muted}
        >
          {value}
        </Text>
      </View>
    </Tappable>
  );
}

export function EndsCard({ form, onChoose, onSwap }) {
  return (
    <Card style={styles.card}>
      <View style={styles.fill}>
        <EndField end="from" place={form.from} onChoose={onChoose} />
        <View style={styles.rule} />
        <EndField end="to" place={form.to} onChoose={onChoose} />
      </View>
      <IconButton
        icon={ArrowUpDown}
        label="Swap From and To"
        colour={colours.action}
        onPress={onSwap}
        style={styles.swap}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: 10,
  },
  rule: {
    height: 1,
    marginLeft: space.lg + ICON_SIZE + space.md,
    backgroundColor: colours.hairline,
  },
  swap: { marginHorizontal: space.sm },
});
