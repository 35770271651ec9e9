import { Chip, Text } from '../../../src/components';
import { colours } from '../../../src/config/theme';
import { useFavourites } from '../../../src/features/favourites/favouritesStore';
import { runControl, useScene } from '../devServerClient';
import { Group } from './Group';

export function AlertControls() {
  const canPublish = useScene(({ controls }) => controls.includes('publishAlert'));
  const { favourites } = useFavourites();
  if (!canPublish) return null;

  return (
    <Group title="Publish a severe alert">
      {favourites.length === 0 && <Text colour={colours.muted}>Star a bus stop first.</Text>}
      {favourites.map(({ stopId, stopName }) => (
        <Chip
          key={stopId}
          label={`Alert at ${stopName}`}
          onPress={() => runControl('publishAlert', { stopId })}
        />
      ))}
    </Group>
  );
}
