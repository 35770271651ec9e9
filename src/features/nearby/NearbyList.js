import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { ConnectionBar, Divider, LoadFailure, LoadingRows } from '../../components';
import { SheetMessage } from '../../components/map/SheetMessage';
import { space } from '../../config/theme';
import { OUTSIDE_COVERAGE } from '../../format/words';
import { LocationOffNotice } from '../location/LocationOffNotice';
import { useKeptScroll } from './useKeptScroll';

function messageFor(query, emptyTitle) {
  if (query.isOutside) return OUTSIDE_COVERAGE;
  if (query.data) return { title: emptyTitle, text: 'Move the map to look further.' };
  return {
    icon: WifiOff,
    title: 'Offline',
    text: 'This list will load once you reconnect.',
  };
}

function NoRows({ query, subject, emptyTitle }) {
  const isUnanswered = !query.data && !query.isOutside;
  if (isUnanswered && !query.problem) return <LoadingRows label={`Loading ${subject}`} />;
  if (isUnanswered && query.problem !== 'offline') {
    return <LoadFailure query={query} subject={subject} />;
  }
  return (
    <View style={{ paddingTop: space.sm }}>
      <SheetMessage icon={MapPinOff} tone="neutral" {...messageFor(query, emptyTitle)} />
    </View>
  );
}

export function NearbyList({ query, subject, heading, emptyTitle, offsetRef, ...list }) {
  const keptScroll = useKeptScroll(offsetRef);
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
          {query.problem ? (
            <ConnectionBar query={query} subject={subject} />
          ) : (
            <LocationOffNotice />
          )}
        </>
      }
      ListEmptyComponent={<NoRows query={query} subject={subject} emptyTitle={emptyTitle} />}
      {...keptScroll}
      {...list}
    />
  );
}
