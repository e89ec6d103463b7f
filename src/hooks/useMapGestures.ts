import {useState} from 'react';
import {
  type ComposedGesture,
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  getMaxOffset,
  type MapLayout,
  type MapTransform,
  panTransform,
  toggleZoom,
  zoomTransform,
} from '@/utils/mapTransform';

/** Below the distance at which an enclosing ScrollView claims the touch. */
const PAN_ACTIVATION_DISTANCE = 6;
const MAX_TAP_DISTANCE = 10;

export interface MapGestures extends Record<
  keyof MapTransform,
  SharedValue<number>
> {
  gesture: ComposedGesture;
  isZoomed: boolean;
}

/** Pinch, pan and double tap, and the transform that they produce. onPress is a single tap on the unzoomed map. */
export function useMapGestures(
  layout: MapLayout,
  onPress?: () => void,
): MapGestures {
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => zoom.get() > 1,
    (current, previous) => {
      if (current !== (previous ?? false)) {
        scheduleOnRN(setIsZoomed, current);
      }
    },
  );

  const getTransform = (): MapTransform => {
    'worklet';
    return {zoom: zoom.get(), x: x.get(), y: y.get()};
  };

  const setTransform = (transform: MapTransform): void => {
    'worklet';
    zoom.set(transform.zoom);
    x.set(transform.x);
    y.set(transform.y);
  };

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      const focalPoint = {x: focalX, y: focalY};
      setTransform(
        zoomTransform(getTransform(), scaleChange, focalPoint, layout),
      );
    },
  });

  const pan = usePanGesture({
    testID: 'map-pan',
    // Until the map is zoomed, one finger scrolls the page.
    minPointers: isZoomed ? 1 : 2,
    minDistance: PAN_ACTIVATION_DISTANCE,
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const change = {x: changeX, y: changeY};
      setTransform(panTransform(getTransform(), change, layout));
    },
    onDeactivate: ({velocityX, velocityY}) => {
      'worklet';
      const limit = getMaxOffset(zoom.get(), layout);
      x.set(withDecay({velocity: velocityX, clamp: [-limit.x, limit.x]}));
      y.set(withDecay({velocity: velocityY, clamp: [-limit.y, limit.y]}));
    },
  });

  const doubleTap = useTapGesture({
    testID: 'map-double-tap',
    numberOfTaps: 2,
    onActivate: tap => {
      'worklet';
      const target = toggleZoom(getTransform(), {x: tap.x, y: tap.y}, layout);
      zoom.set(withTiming(target.zoom));
      x.set(withTiming(target.x));
      y.set(withTiming(target.y));
    },
  });

  const singleTap = useTapGesture({
    testID: 'map-tap',
    enabled: onPress !== undefined && !isZoomed,
    maxDistance: MAX_TAP_DISTANCE,
    runOnJS: true,
    onActivate: () => onPress?.(),
  });

  const gesture = useCompetingGestures(
    useExclusiveGestures(doubleTap, singleTap),
    useSimultaneousGestures(pinch, pan),
  );
  return {gesture, isZoomed, zoom, x, y};
}
