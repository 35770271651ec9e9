import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components';
import { MapWithSheet } from '../components/map/MapWithSheet';
import { colours } from '../config/theme';
import { AdSlot } from '../features/ads/AdSlot';
import { useRiderLocation } from '../features/location/LocationProvider';
import { LocationPrompt } from '../features/nearby/LocationPrompt';
import { NearbyHeading } from '../features/nearby/NearbyHeading';
import { firstViewOf } from '../features/nearby/nearbyModel';
import { NearbyRoutes } from '../features/nearby/NearbyRoutes';
import { NearbyStops } from '../features/nearby/NearbyStops';
import { SearchPill } from '../features/nearby/SearchPill';
import { useMapArea } from '../features/nearby/useMapArea';
import { useNearbyStops } from '../features/nearby/useNearby';
import { plural } from '../format/words';

export function NearbyScreen({ navigation }) {
  const { position } = useRiderLocation();
  const { area, isPanned, onPan, onViewChange, returnToRider } = useMapArea(position);
  const stops = useNearbyStops(area);
  const [showsRoutes, setShowsRoutes] = useState(false);
  const offsetRef = useRef(0);
  const openStop = useCallback(
    (stopId) => navigation.navigate('StopBoard', { stopId }),
    [navigation],
  );

  const aroundRider = position ? firstViewOf(position, stops.rows) : [];
  const heading = (
    <NearbyHeading
      area={area}
      showsRoutes={showsRoutes}
      onToggle={() => setShowsRoutes(!showsRoutes)}
    />
  );
  const locate = (
    <IconButton
      floating
      icon={LocateFixed}
      colour={colours.action}
      label="Back to my location"
      onPress={returnToRider}
    />
  );

  return (
    <View style={styles.screen}>
      <MapWithSheet
        label={`Map with ${plural(stops.rows.length, 'stop')}`}
        bar={<SearchPill />}
        control={isPanned && position && locate}
        pins={stops.rows}
        rider={position}
        fit={isPanned ? null : aroundRider}
        onPinPress={openStop}
        onPan={onPan}
        onViewChange={onViewChange}
      >
        {!area && <LocationPrompt />}
        {area && showsRoutes && (
          <NearbyRoutes area={area} heading={heading} offsetRef={offsetRef} />
        )}
        {area && !showsRoutes && (
          <NearbyStops
            area={area}
            query={stops}
            heading={heading}
            offsetRef={offsetRef}
            onOpen={openStop}
          />
        )}
      </MapWithSheet>
      <AdSlot />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
