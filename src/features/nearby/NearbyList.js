import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { ConnectionBar, Divider, LoadingRows, Notice } from '../../components';
import { SheetMessage } from '../../components/map/SheetMessage';
import { space } from '../../config/theme';
import { LocationOffNotice } from '../location/LocationOffNotice';

function messageFor(query, emptyTitle) {
  if (query.isOutside)
    return { title: 'Outside coverage area', text: 'Stopside covers England, Scotland and Wales.' };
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
    const retry = { label: 'Retry', onPress: query.refetch, busy: query.isFetching };
    return (
      <Notice tone="warning" icon={CircleAlert} text={`Couldn't load ${subject}`} action={retry} />
    );
  }
  return (
    <View style={{ paddingTop: space.sm }}>
      <SheetMessage icon={MapPinOff} tone="neutral" {...messageFor(query, emptyTitle)} />
    </View>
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
          {query.problem ? (
            <ConnectionBar query={query} subject={subject} />
          ) : (
            <LocationOffNotice />
          )}
        </>
      }
      ListEmptyComponent={<NoRows query={query} subject={subject} emptyTitle={emptyTitle} />}
      {...list}
    />
  );
}
