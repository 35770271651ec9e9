import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Dialog, Divider, EmptyState, ListRow, SearchField } from '../../components';
import { colours, space } from '../../config/theme';

const ANYWHERE = { id: 'anywhere', name: 'Any station' };

const wordsOf = (text) =>
  text.toLowerCase().replaceAll('&', 'and').replace(/['’.]/g, '').match(/\w+/g) ?? [];

function matching(stations, typed) {
  const wanted = wordsOf(typed);
  if (wanted.length === 0) return [ANYWHERE, ...stations];
  return stations.filter(({ name }) =>
    wanted.every((start) => wordsOf(name).some((word) => word.startsWith(start))),
  );
}

export function CallingAtPicker({ stations, chosen = ANYWHERE, onPick, onClose }) {
  const [typed, setTyped] = useState('');
  return (
    <Dialog title="Calling at" tall onClose={onClose}>
      <SearchField
        label="Station name"
        value={typed}
        onChangeText={setTyped}
        style={styles.field}
      />
      <FlatList
        data={matching(stations, typed)}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            label={item.id === chosen.id ? `${item.name}, chosen` : item.name}
            trailing={item.id === chosen.id && <Check size={20} color={colours.action} />}
            onPress={() => onPick(item === ANYWHERE ? undefined : item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            title="No such station on this board"
            text="Check the spelling, or use Plan for a journey with a change."
          />
        }
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: space.lg, marginBottom: space.sm },
});
