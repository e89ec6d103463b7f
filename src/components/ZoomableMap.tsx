import {type ReactElement, useState} from 'react';
import {
  type LayoutChangeEvent,
  PixelRatio,
  StyleSheet,
  View,
} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useMapGestures} from '@/hooks/useMapGestures';
import {MAX_MAP_SIDE_PX} from '@/services/maps';
import {useServices} from '@/services/ServicesContext';
import {
  clampTransform,
  computeMapLayout,
  type Size,
} from '@/utils/mapTransform';

const UNMEASURED_SIZE: Size = {width: 1, height: 1};

interface ZoomableMapProps {
  uri: string;
  accessibilityLabel: string;
  onLoad?(imageSize: Size): void;
  onError(): void;
  onPress?(): void;
}

/**
 * Fills its parent. Android decodes an image at the size of its view, so the
 * view is as large as a map's pixels can be, and a transform scales it to fit.
 */
export function ZoomableMap({
  uri,
  accessibilityLabel,
  onLoad,
  onError,
  onPress,
}: ZoomableMapProps): ReactElement {
  const {MapImageView} = useServices();
  const [imageSize, setImageSize] = useState(UNMEASURED_SIZE);
  const [viewportSize, setViewportSize] = useState(UNMEASURED_SIZE);
  const layout = computeMapLayout(imageSize, viewportSize);
  const {gesture, isZoomed, zoom, x, y} = useMapGestures(layout, onPress);

  const isMeasured = ![imageSize, viewportSize].includes(UNMEASURED_SIZE);
  const side = MAX_MAP_SIDE_PX / PixelRatio.get();
  const fitScale =
    Math.max(layout.fittedSize.width, layout.fittedSize.height) / side;

  const transformStyle = useAnimatedStyle(() => {
    // Clamped again here, because the layout can change after a gesture.
    const transform = clampTransform(
      {zoom: zoom.get(), x: x.get(), y: y.get()},
      layout,
    );
    return {
      opacity: isMeasured ? 1 : 0,
      transform: [
        {translateX: transform.x},
        {translateY: transform.y},
        {scale: transform.zoom * fitScale},
      ],
    };
  });

  const handleLayout = ({nativeEvent}: LayoutChangeEvent): void => {
    const {width, height} = nativeEvent.layout;
    setViewportSize({width, height});
  };

  const handleLoad = (size: Size): void => {
    setImageSize(size);
    onLoad?.(size);
  };

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={isZoomed ? 'none' : 'pan-y'}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        collapsable={false}
        onLayout={handleLayout}
        className="flex-1 overflow-hidden">
        <Animated.View
          style={[styles.image, {margin: -side / 2}, transformStyle]}>
          <MapImageView
            uri={uri}
            width={side}
            height={side}
            onLoad={handleLoad}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  image: {position: 'absolute', left: '50%', top: '50%'},
});
