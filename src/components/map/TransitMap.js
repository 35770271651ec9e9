import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, space } from '../../config/theme';
import { toLngLat, toPlace } from './geometry';
import { MapCanvas, MapMarker, MapShapes } from './MapCanvas';
import { MapCredit } from './MapCredit';
import { lineFeatures, nearestPinId, pinFeatures, riderFeatures } from './mapFeatures';
import { MapFoot } from './MapFoot';
import { LINE_LAYERS, PIN_LAYERS, RIDER_LAYERS } from './mapLayers';
import { MapTag } from './MapTag';
import { MARGINS, uncoveredBounds, viewOf } from './mapView';
import { MovingVehicle } from './MovingVehicle';
import { useBaseMap } from './useBaseMap';
import { useMapCamera } from './useMapCamera';
import { useMeasuredHeight } from './useMeasuredHeight';

const NONE = [];
const ZOOM_RANGE = { minZoom: 2, maxZoom: 18 };
const SELECTED_TAG = { colour: colours.surface, tint: colours.selectedStop };

function PinLabel({ pin }) {
  return (
    <MapMarker lngLat={toLngLat(pin)} anchor="bottom" label={pin.label}>
      <View style={styles.pinLabel}>
        <MapTag text={pin.label} {...(pin.selected && SELECTED_TAG)} />
      </View>
    </MapMarker>
  );
}

// The one map of the app.
//   pins      [{ id, lat, lon, mode?, colour?, selected?, small?, large?, passed?, alertSeverity?, label? }]
//   lines     [{ polyline, colour?, kind?: 'solid' | 'faded' | 'dotted' }]
//   vehicle   the props of MovingVehicle
//   fit       places to keep in view: every pin and line by default; null leaves the camera free
//   padding   { top, bottom }: how many points of the map other things cover
//   onViewChange  is given the bounds left uncovered, and must keep its identity between renders
//   sheetTop  a sheet's `animatedPosition`, for `control` and the base map's credit to ride on
export function TransitMap({
  label = 'Map',
  pins = NONE,
  lines = NONE,
  rider,
  vehicle,
  fit,
  padding: { top = 0, bottom = 0 } = {},
  sheetTop,
  control,
  interactive = true,
  onPinPress,
  onPan,
  onViewChange,
  style,
}) {
  const baseMap = useBaseMap();
  const isFocused = useIsFocused();
  const { height, onLayout } = useMeasuredHeight();
  const [viewport, setViewport] = useState();

  const lineData = useMemo(() => lineFeatures(lines), [lines]);
  const pinData = useMemo(() => pinFeatures(pins), [pins]);
  const riderData = useMemo(() => riderFeatures(rider), [rider]);
  const onPress = useMemo(
    () => onPinPress && ((features, lngLat) => onPinPress(nearestPinId(features, lngLat))),
    [onPinPress],
  );

  const labelled = pins.filter((pin) => pin.label);
  const margin = vehicle ? MARGINS.vehicle : MARGINS[labelled.length > 0 ? 'label' : 'pin'];
  const view = useMemo(() => {
    const places = fit ?? [
      ...pins,
      ...lineData.features.flatMap(({ geometry }) => geometry.coordinates.map(toPlace)),
    ];
    return viewOf(places, { top, bottom }, margin);
  }, [fit, pins, lineData, top, bottom, margin]);
  const [firstView] = useState({ bounds: view.bounds, padding: view.padding });
  const { canvas, isReady, onReady } = useMapCamera(fit === null ? null : view, height);

  useEffect(() => {
    if (viewport && isFocused)
      onViewChange?.(uncoveredBounds(viewport.bounds, { top, bottom }, height));
  }, [onViewChange, viewport, isFocused, top, bottom, height]);

  return (
    <View
      style={[
        styles.map,
        StyleSheet.flatten(style)?.height === undefined && styles.filling,
        !interactive && !onPinPress && styles.still,
        style,
      ]}
      onLayout={onLayout}
    >
      <MapCanvas
        ref={canvas}
        label={label}
        mapStyle={baseMap.style}
        tileRequests={baseMap.tileRequests}
        firstView={firstView}
        zoomRange={ZOOM_RANGE}
        interactive={interactive}
        onReady={onReady}
        onGesture={() => isReady && onPan?.()}
        onSettle={setViewport}
      >
        <MapShapes id="route-lines" data={lineData} layers={LINE_LAYERS} />
        <MapShapes id="pins" data={pinData} layers={PIN_LAYERS} onPress={onPress} />
        <MapShapes id="rider" data={riderData} layers={RIDER_LAYERS} />
        {labelled.map((pin) => (
          <PinLabel key={pin.id} pin={pin} />
        ))}
        {vehicle && <MovingVehicle {...vehicle} />}
      </MapCanvas>
      <MapFoot mapHeight={height} covered={bottom} sheetTop={sheetTop}>
        {control}
        {baseMap.brand && <MapCredit brand={baseMap.brand} viewport={viewport} />}
      </MapFoot>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colours.hairline },
  filling: { flex: 1 },
  // Lets a list scroll from a touch on its map.
  still: { pointerEvents: 'none' },
  pinLabel: { padding: space.xs, paddingBottom: space.lg },
});
