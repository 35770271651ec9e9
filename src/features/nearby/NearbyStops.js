import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { Notice } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useFormatDistance } from '../settings/useFormatDistance';
import { NearbyList } from './NearbyList';
import { MAX_PINS, NEARBY_METRES } from './nearbyModel';
import { NearbyStopRow } from './NearbyStopRow';

const TICK_MS = 5000;

export function NearbyStops({ area, query, onOpen, ...list }) {
  const now = useNow(TICK_MS);
  const formatDistance = useFormatDistance();
  const capNotice = (
    <Notice
      tone="neutral"
      icon={ZoomIn}
      text={`Showing ${MAX_PINS} stops. Move the map for more.`}
    />
  );

  return (
    <NearbyList
      query={query}
      subject="departures"
      {...list}
      emptyTitle={
        area.bounds ? 'No stops in this area' : `No stops within ${formatDistance(NEARBY_METRES)}`
      }
      renderItem={({ item }) => (
        <NearbyStopRow
          stop={item}
          distance={formatDistance(item.distance)}
          now={now}
          updatedAt={query.updatedAt}
          onOpen={onOpen}
        />
      )}

      ListFooterComponent={query.rows.length >= MAX_PINS ? capNotice : null}
    />
  );
}
