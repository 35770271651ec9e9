import { Layer, Map, Source, useMap } from '@vis.gl/react-maplibre';
import maplibre from 'maplibre-gl';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useAnimatedReaction } from 'react-native-reanimated';
import { PIN_IMAGES } from './pinImages';
import 'maplibre-gl/dist/maplibre-gl.css';

// Half the side of the square that the phone's map searches round a press.
const THUMB_REACH = 22;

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
  const map = useRef(null);

  useImperativeHandle(ref, () => ({
    // A map that was out of sight has yet to learn its size.
    show: ({ bounds, padding }, duration) =>
      map.current.resize().fitBounds(bounds, { padding, duration, linear: true }),
  }));

  return (
    <Map
      ref={map}
      mapLib={maplibre}
      style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}
      mapStyle={mapStyle}
      styleDiffing={false}
      initialViewState={{
        bounds: firstView.bounds,
        fitBoundsOptions: { padding: firstView.padding },
      }}
      {...zoomRange}
      dragPan={interactive}
      scrollZoom={interactive}
      doubleClickZoom={interactive}
      touchZoomRotate={interactive}
      keyboard={interactive}
      boxZoom={false}
      attributionControl={false}
      dragRotate={false}
      touchPitch={false}
      onStyleData={onReady}
      onMoveStart={({ originalEvent }) => originalEvent && onGesture()}
      onWheel={onGesture}
      // As on the phone, a tile that fails just leaves the plain ground.
      onError={({ error }) => error instanceof maplibre.AJAXError || console.error(error)}
      onMoveEnd={({ target }) =>
        onSettle({ bounds: target.getBounds().toArray().flat(), zoom: target.getZoom() })
      }
    >
      <CanvasSettings label={label} tileRequests={tileRequests} />
      <PinImages />
      {children}
    </Map>
  );
}

// What maplibre-gl takes only by a call once the map exists.
function CanvasSettings({ label, tileRequests }) {
  const map = useMap().current.getMap();
  useEffect(() => {
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.getCanvas().setAttribute('aria-label', label);
    map.setTransformRequest((url) => ({
      url,
      headers: tileRequests && url.startsWith(tileRequests.prefix) ? tileRequests.headers : {},
    }));
  }, [map, label, tileRequests]);
  return null;
}

const pinPictures = Object.entries(PIN_IMAGES).map(([name, { uri }]) => [
  name,
  Object.assign(new window.Image(), { src: uri }),
]);

// Each new style starts with no images.
function PinImages() {
  const map = useMap().current.getMap();
  useEffect(() => {
    function addLoaded() {
      for (const [name, picture] of pinPictures) {
        if (picture.naturalWidth > 0 && !map.hasImage(name)) map.addImage(name, picture);
      }
    }
    const { unsubscribe } = map.on('styleimagemissing', addLoaded);
    for (const [, picture] of pinPictures) picture.addEventListener('load', addLoaded);
    return () => {
      unsubscribe();
      for (const [, picture] of pinPictures) picture.removeEventListener('load', addLoaded);
    };
  }, [map]);
  return null;
}

export function MapShapes({ id, data, layers, onPress }) {
  const map = useMap().current.getMap();

  useEffect(() => {
    if (!onPress) return undefined;
    const { unsubscribe } = map.on('click', ({ point: { x, y }, lngLat }) => {
      const features = map
        .queryRenderedFeatures([
          [x - THUMB_REACH, y - THUMB_REACH],
          [x + THUMB_REACH, y + THUMB_REACH],
        ])
        .filter((feature) => feature.source === id);
      if (features.length > 0) onPress(features, lngLat.toArray());
    });
    return unsubscribe;
  }, [map, id, onPress]);

  return (
    <Source id={id} type="geojson" data={data}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </Source>
  );
}

function useMarker({ anchor, zIndex, label, children }) {
  const map = useMap().current.getMap();
  const [marker] = useState(() => {
    const element = document.createElement('div');
    Object.assign(element.style, { zIndex, pointerEvents: 'none' });
    element.setAttribute('role', 'img');
    return new maplibre.Marker({ element, anchor, subpixelPositioning: true }).setLngLat([0, 0]);
  });
  useEffect(() => marker.getElement().setAttribute('aria-label', label), [marker, label]);
  useEffect(() => {
    marker.addTo(map);
    return () => marker.remove();
  }, [marker, map]);
  return { marker, face: createPortal(children, marker.getElement()) };
}

export function MapMarker({ lngLat, ...props }) {
  const { marker, face } = useMarker({ ...props, zIndex: 1 });
  useEffect(() => void marker.setLngLat(lngLat), [marker, lngLat]);
  return face;
}

export function MovingMarker({ pose, ...props }) {
  const { marker, face } = useMarker({ ...props, zIndex: 2 });
  useAnimatedReaction(
    () => pose.get().lngLat,
    (lngLat) => marker.setLngLat(lngLat),
  );
  return face;
}
