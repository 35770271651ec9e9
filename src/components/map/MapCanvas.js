import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  Marker,
  TransformRequestManager,
} from '@maplibre/maplibre-react-native';
import {
  createContext,
  memo,
  useContext,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { PIN_IMAGES } from './pinImages';

// MapLibre's own Animated.Marker renders through React on every frame; Reanimated does not.
const AnimatedMarker = Animated.createAnimatedComponent(Marker);

// Android also reports the app's own camera animations as user interaction.
const isGesture = ({ userInteraction, animated }) =>
  userInteraction && !(Platform.OS === 'android' && animated);

export function MapCanvas({
  ref,
  label,
  mapStyle,
  tileRequests,
  firstView,
  zoomRange,
  interactive,
  onReady,
  onGesture,
  onSettle,
  children,
}) {
  const camera = useRef(null);
  // Given an object, the map would serialise it again on every render.
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  useImperativeHandle(ref, () => ({
    show: (view, duration) =>
      camera.current.setStop({ ...view, duration, easing: duration ? 'ease' : undefined }),
  }));

  useLayoutEffect(() => {
    for (const [name, value] of Object.entries(tileRequests?.headers ?? {})) {
      const match = `^${tileRequests.prefix.replaceAll('.', '\\.')}`;
      TransformRequestManager.addHeader({ id: name, name, value, match });
    }
  }, [tileRequests]);

  return (
    <Map
      testID="map"
      accessibilityLabel={label}
      mapStyle={styleJson}
      // A surface view cannot be clipped to a card's corners, or slide with its screen.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={interactive}
      touchZoom={interactive}
      doubleTapZoom={interactive}
      doubleTapHoldZoom={interactive}
      onDidFinishLoadingStyle={onReady}
      onRegionWillChange={({ nativeEvent }) => isGesture(nativeEvent) && onGesture()}
      onRegionDidChange={({ nativeEvent: { bounds, zoom } }) => onSettle({ bounds, zoom })}
    >
      <Camera ref={camera} testID="map-camera" initialViewState={firstView} {...zoomRange} />
      <Images images={PIN_IMAGES} />
      {children}
    </Map>
  );
}

// `onPress` is given the features within a thumb's reach, and the point that was pressed.
export function MapShapes({ id, data, layers, onPress }) {
  return (
    <GeoJSONSource
      id={id}
      testID={`map-${id}`}
      data={data}
      onPress={onPress && (({ nativeEvent }) => onPress(nativeEvent.features, nativeEvent.lngLat))}
    >
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
}

function MarkerFace({ label, children }) {
  return (
    <View accessible role="img" aria-label={label} collapsable={false}>
      {children}
    </View>
  );
}

export function MapMarker({ lngLat, anchor, ...face }) {
  return (
    <Marker lngLat={lngLat} anchor={anchor} style={{ zIndex: 1 }}>
      <MarkerFace {...face} />
    </Marker>
  );
}

const FaceContext = createContext();
const CurrentFace = () => <MarkerFace {...useContext(FaceContext)} />;

// Rendered once: each render would hand MapLibre the marker's first position, and Reanimated a new ref.
const Glider = memo(function Glider({ pose }) {
  const animatedProps = useAnimatedProps(() => ({ lngLat: pose.get().lngLat }));
  return (
    <AnimatedMarker testID="moving-marker" animatedProps={animatedProps} style={{ zIndex: 2 }}>
      <CurrentFace />
    </AnimatedMarker>
  );
});

// `pose` is a shared value that holds the marker's `lngLat`.
export function MovingMarker({ pose, ...face }) {
  return (
    <FaceContext value={face}>
      <Glider pose={pose} />
    </FaceContext>
  );
}
