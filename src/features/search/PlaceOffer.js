import Route from 'lucide-react-native/icons/route';
import { StyleSheet, View } from 'react-native';
import { Button, Dialog, Text } from '../../components';
import { colours, space } from '../../config/theme';
import { dotted } from '../../format/words';
import { describeResult } from './describeResult';

export function PlaceOffer({ place, onDirections, onClose }) {
  const { what, where } = describeResult(place);
  return (
    <Dialog title={place.name} onClose={onClose}>
      <View style={styles.body}>
        <Text variant="prose" colour={colours.muted}>
          {dotted(what, where)}
        </Text>
        <Button icon={Route} label="Directions to here" onPress={onDirections} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, paddingTop: 0, marginTop: -space.sm, gap: space.lg },
});
