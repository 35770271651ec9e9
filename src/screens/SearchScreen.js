import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { TabScreen } from '../components';
import { LocationOffNotice } from '../features/location/LocationOffNotice';
import { PlaceOffer } from '../features/search/PlaceOffer';
import { PlaceSearch } from '../features/search/PlaceSearch';

export function SearchScreen({ navigation, route }) {
  const [place, setPlace] = useState(null);
  const field = useRef(null);
  const wantsKeyboard = route.params?.typing;

  useFocusEffect(
    useCallback(() => {
      if (!wantsKeyboard) return;
      field.current?.focus();
      navigation.setParams({ typing: undefined });
    }, [navigation, wantsKeyboard]),
  );

  function open(result) {
    if (result.type === 'stop') navigation.navigate('StopBoard', { stopId: result.id });
    else setPlace(result);
  }

  function planJourney() {
    setPlace(null);
    navigation.navigate('Plan', { to: { name: place.name, lat: place.lat, lon: place.lon } });
  }

  return (
    <TabScreen title="Search" white>
      <PlaceSearch
        ref={field}
        onPick={open}
        banner={<LocationOffNotice gain="Turn it on to see the stops around you." />}
      />
      {place && (
        <PlaceOffer place={place} onDirections={planJourney} onClose={() => setPlace(null)} />
      )}
    </TabScreen>
  );
}
