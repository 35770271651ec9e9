import Route from 'lucide-react-native/icons/route';
import { StyleSheet, View } from 'react-native';
import { Button, Dialog, Text } from '../../components';
import { colours, space } from '../../config/theme';

export function PlaceOffer({ place, onDirections, onClose }) {
  return (
    <Dialog title={place.name} onClose={onClose}>
      <View style={styles.body}>
        {Boolean(place.locality) && (
          <Text variant="prose" colour={colours.muted}>
            {place.locality}
          </Text>
        )}
        <Button icon={Route} label="Directions to here" onPress={onDirections} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, paddingTop: 0, marginTop: -space.sm, gap: space.lg },
});
