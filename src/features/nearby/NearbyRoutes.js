import { useNavigation } from '@react-navigation/native';
import { RouteRow } from '../routes/RouteRow';
import { useFormatDistance } from '../settings/useFormatDistance';
import { NearbyList } from './NearbyList';
import { NEARBY_METRES } from './nearbyModel';
import { useNearbyRoutes } from './useNearby';

export function NearbyRoutes({ area, ...list }) {
  const navigation = useNavigation();
  const reach = useFormatDistance()(NEARBY_METRES);
  return (
    <NearbyList
      query={useNearbyRoutes(area)}
      subject="routes"
      {...list}
      emptyTitle={`No routes within ${reach}`}
      renderItem={({ item }) => (
        <RouteRow
          route={item}
          onPress={() => navigation.navigate('RouteDetail', { routeId: item.id })}
        />
      )}
    />
  );
}
