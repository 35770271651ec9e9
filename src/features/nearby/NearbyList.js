import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { ConnectionBar, Divider, EmptyState, NoAnswer } from '../../components';

function NoRows({ query, subject, emptyTitle }) {
  if (query.isOutside) {
    return (
      <EmptyState
        icon={MapPinOff}
        tone="neutral"
        title="Outside coverage area"
        text="Stopside covers England, Scotland and Wales."
      />
    );
  }
  if (!query.data) return <NoAnswer query={query} subject={subject} />;
  return (
    <EmptyState
      icon={MapPinOff}
      tone="neutral"
      title={emptyTitle}
      text="Move the map or zoom out to look further."
    />
  );
}

export function NearbyList({ query, subject, heading, emptyTitle, ...list }) {
  return (
    <BottomSheetFlatList
      data={query.rows}
      keyExtractor={(row) => row.id}
      initialNumToRender={8}
      windowSize={5}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          {heading}
          <ConnectionBar query={query} subject={subject} />
        </>
      }
      ListEmptyComponent={<NoRows query={query} subject={subject} emptyTitle={emptyTitle} />}
      {...list}
    />
  );
}
