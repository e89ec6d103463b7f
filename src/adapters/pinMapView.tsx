import {
  useEffect,
  useEffectEvent,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';

import type {PinMapViewProps} from '@/services/PinMapView';
import {getPalette} from '@/theme/palette';

import {MapPin} from './MapPin';

type MapboxModule = typeof import('@rnmapbox/maps');

const INITIAL_ZOOM_LEVEL = 16;
const CAMERA_ANIMATION_MS = 300;
const PIN_ANCHOR = {x: 0.5, y: 1};

async function loadMapbox(accessToken: string): Promise<MapboxModule> {
  // Required here so that a driver's session never initializes the Mapbox SDK.
  const mapbox: MapboxModule = require('@rnmapbox/maps');
  // Android crashes when a map view is created before the token is set,
  // and setTelemetryEnabled creates one.
  await mapbox.setAccessToken(accessToken);
  mapbox.setTelemetryEnabled(false);
  return mapbox;
}

function MapboxPinMap({
  mapbox: {Camera, MapView, PointAnnotation, StyleURL},
  position,
  colorScheme,
  pinColor,
  onPositionChange,
  onLoadError,
}: PinMapViewProps & {mapbox: MapboxModule}): ReactElement {
  const coordinate = [position.lng, position.lat];

  function movePin(feature: GeoJSON.Feature<GeoJSON.Point>): void {
    const [lng, lat] = feature.geometry.coordinates as [number, number];
    onPositionChange({lat, lng});
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={colorScheme === 'dark' ? StyleURL.Dark : StyleURL.Light}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      // Android: a SurfaceView ignores the parent's rounded corners.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      onPress={movePin}
      onMapLoadingError={onLoadError}>
      <Camera
        defaultSettings={{
          centerCoordinate: coordinate,
          zoomLevel: INITIAL_ZOOM_LEVEL,
        }}
        centerCoordinate={coordinate}
        animationMode="easeTo"
        animationDuration={CAMERA_ANIMATION_MS}
      />
      <PointAnnotation
        // The annotation is a snapshot of its child, so new colors need a new instance.
        key={`${colorScheme}-${pinColor}`}
        id="pin"
        coordinate={coordinate}
        anchor={PIN_ANCHOR}
        draggable
        onDragEnd={movePin}>
        <MapPin
          color={pinColor}
          centerColor={getPalette(colorScheme).background}
        />
      </PointAnnotation>
    </MapView>
  );
}

export function createPinMapView(
  accessToken: string,
): ComponentType<PinMapViewProps> {
  let mapboxPromise: Promise<MapboxModule> | undefined;

  return function PinMapView(props: PinMapViewProps): ReactElement | null {
    const [mapbox, setMapbox] = useState<MapboxModule | null>(null);
    const reportLoadError = useEffectEvent(() => props.onLoadError());

    useEffect(() => {
      mapboxPromise ??= loadMapbox(accessToken);
      mapboxPromise.then(setMapbox, () => reportLoadError());
    }, []);

    return mapbox && <MapboxPinMap {...props} mapbox={mapbox} />;
  };
}
