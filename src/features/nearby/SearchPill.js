import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { IconTile, SettingsButton, Tappable, Text } from '../../components';
import { colours, radius, space } from '../../config/theme';

export function SearchPill() {
  const navigation = useNavigation();
  return (
    <>
      <Tappable
        style={styles.search}
        onPress={() => navigation.navigate('Search', { typing: true })}
      >
        <IconTile icon={Search} size={34} round />
        <Text
          variant="heading"
          colour={colours.muted}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.words}
        >
          Search stops and places
        </Text>
      </Tappable>
      <SettingsButton style={styles.gear} />
    </>
  );
}

const styles = StyleSheet.create({
  gear: { marginRight: space.xs },
  search: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    borderRadius: radius.pill,
  },
  words: { flex: 1 },
});
