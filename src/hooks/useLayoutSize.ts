import {useWindowDimensions} from 'react-native';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.3;

export interface LayoutSize {
  isNarrow: boolean;
  isShort: boolean;
  /** The system text size is large enough that side-by-side controls should stack. */
  hasLargeText: boolean;
}

export function useLayoutSize(): LayoutSize {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    isNarrow: width < NARROW_WIDTH,
    isShort: height < SHORT_HEIGHT,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
