import { Chip } from '../../../src/components';
import {
  selectActiveItinerary,
  useGuidanceStore,
} from '../../../src/features/guidance/guidanceStore';
import { useScene } from '../devServerClient';
import { useDevSettings } from '../devSettings';
import { moveRider, useRider } from '../standIns/devLocation';
import { carryRider, setRiderDown, useCarrier } from './carryRider';
import { Group } from './Group';

const ABROAD = { name: 'Abroad', lat: 48.857, lon: 2.352 };

function standAt(place) {
  setRiderDown();
  moveRider(place);
  useDevSettings.setState({ usesDeviceLocation: false });
}

export function RiderControls() {
  const places = useScene((scene) => scene.riderPlaces);
  const placeName = useRider((rider) => rider.place?.name);
  const { usesDeviceLocation } = useDevSettings();
  const isGuided = Boolean(useGuidanceStore(selectActiveItinerary));
  const isCarried = useCarrier(({ timer }) => timer !== null);

  return (
    <Group title="Move the rider">
      {isGuided && (
        <Chip
          filled
          label={isCarried ? 'Set the rider down' : 'Carry along the itinerary'}
          onPress={isCarried ? setRiderDown : carryRider}
        />
      )}
      {[...places, ABROAD].map((place) => (
        <Chip
          key={place.name}
          label={place.name}
          selected={!usesDeviceLocation && place.name === placeName}
          onPress={() => standAt(place)}
        />
      ))}
      <Chip
        label="This device"
        selected={usesDeviceLocation}
        onPress={() => useDevSettings.setState({ usesDeviceLocation: true })}
      />
    </Group>
  );
}
