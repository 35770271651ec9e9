import { useNavigation } from '@react-navigation/native';
import { RouteRow } from '../routes/RouteRow';
import { useFormatDistance } from '../settings/useFormatDistance';
import { NearbyList } from './NearbyList';
import { NEARBY_METRES } from './nearbyModel';
import { useNearbyRoutes } from './useNearby';

export function NearbyRoutes({ area, heading }) {
  const navigation = useNavigation();
  const reach = useFormatDistance()(NEARBY_METRES);
  return (
    <NearbyList
      query={useNearbyRoutes(area)}
      subject="routes"
      heading={heading}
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
