import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { IconTile, SettingsButton, Tappable, Text } from '../../components';
import { colours, radius, space, textScale } from '../../config/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';

export function SearchPill() {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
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
          maxFontSizeMultiplier={textScale.bar}
          style={styles.words}
        >
          {hasLargeText ? 'Search' : 'Search stops and places'}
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
