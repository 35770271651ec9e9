import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { badgeWidthFor, LineBadge, Tappable, Text } from '../../components';
import { colours, space } from '../../config/theme';
import { lineOf } from '../../format/lineColours';
import { MODES } from '../../format/modes';
import { dotted, sentence } from '../../format/words';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { destinationsOf } from './routeWords';

export function RouteRow({ route, onPress }) {
  const isStacked = useHasLargeText();
  const mode = MODES[route.mode].name;
  return (
    <Tappable
      testID="nearby-route"
      label={sentence(`${mode} ${route.shortName}`, destinationsOf(route), route.operatorName)}
      style={[styles.row, isStacked && styles.stacked]}
      onPress={onPress}
    >
      <LineBadge
        line={lineOf(route)}
        width={isStacked ? undefined : badgeWidthFor([route.shortName])}
      />
      <View style={isStacked ? styles.wide : styles.beside}>
        <Text variant="heading" weight="medium">
          {destinationsOf(route)}
        </Text>
        <Text variant="detail" colour={colours.muted}>
          {dotted(mode, route.operatorName)}
        </Text>
      </View>
      {!isStacked && <ChevronRight size={20} color={colours.outline} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingLeft: space.lg,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: space.xs },
  beside: { flex: 1, gap: space.xxs },
  wide: { alignSelf: 'stretch' },
});
