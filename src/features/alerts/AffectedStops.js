import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Divider, ListRow, MODE_ICONS, SectionLabel } from '../../components';
import { TransitMap } from '../../components/map/TransitMap';
import { space } from '../../config/theme';
import { plural } from '../../format/words';
import { useRiderLocation } from '../location/LocationProvider';

const FIRST_ROWS = 10;
const MORE_ROWS = 50;

export function AffectedStops({ alert: { stops, severity }, onOpen }) {
  const [rowCount, setRowCount] = useState(FIRST_ROWS);
  const { position } = useRiderLocation();
  const pins = useMemo(
    () =>
      stops.map((stop) => ({
        ...stop,
        alertSeverity: severity,
        label: stops.length === 1 && stop.name,
      })),
    [stops, severity],
  );
  if (stops.length === 0) return null;
  return (
    <>
      <SectionLabel>{plural(stops.length, 'affected stop')}</SectionLabel>
      <Card style={styles.card}>
        <TransitMap
          label="Map of the affected stops"
          pins={pins}
          rider={position}
          onPinPress={onOpen}
          interactive={false}
          style={styles.map}
        />
        {stops.slice(0, rowCount).map((stop, index) => (
          <View key={stop.id}>
            {index > 0 && <Divider />}
            <ListRow
              icon={MODE_ICONS[stop.mode]}
              title={stop.name}
              subtitle={stop.indicator}
              chevron
              onPress={() => onOpen(stop.id)}
            />
          </View>
        ))}
        {stops.length > rowCount && (
          <Button
            variant="plain"
            label="Show more stops"
            onPress={() => setRowCount(rowCount + MORE_ROWS)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg },
  map: { height: 220 },
});
