import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { ConnectionBar, Divider, EmptyState, NoAnswer, SearchField } from '../../components';
import { space } from '../../config/theme';
import { SearchResultRow } from './SearchResultRow';
import { useSearch } from './useSearch';

// It sits just under the field, where the keyboard cannot cover it.
function NoResults({ search }) {
  if (search.isTooShort) {
    return (
      <EmptyState
        icon={Search}
        text="Find a stop, station, town, street or postcode. The code on a bus stop's flag works too."
      />
    );
  }
  if (!search.data || search.problem) return <NoAnswer query={search} subject="results" />;
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="Nothing found"
      text="Check the spelling, or try the town's name."
    />
  );
}

// One field and its results. `banner` goes between them.
export function PlaceSearch({ onPick, banner, ...field }) {
  const [text, setText] = useState('');
  const search = useSearch(text);
  const hasResults = !search.isTooShort && search.problem !== 'refused';
  const results = (hasResults && search.data?.results) || [];

  function pick(result) {
    Keyboard.dismiss();
    onPick(result);
  }

  return (
    <>
      <SearchField
        label="Search stops and places"
        value={text}
        onChangeText={setText}
        maxLength={100}
        style={styles.field}
        {...field}
      />
      {search.problem && results.length > 0 ? (
        <ConnectionBar query={search} subject="results" />
      ) : (
        search.isTooShort && banner
      )}
      <FlatList
        tabIndex={0}
        data={results}
        renderItem={({ item }) => <SearchResultRow result={item} onPress={() => pick(item)} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoResults search={search} />}

        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: space.lg, marginBottom: space.sm },
});
