import {Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsKeyboardVisible} from './useIsKeyboardVisible';

const MIN_BOTTOM_PADDING = 12;

/** Padding that keeps bottom-anchored content clear of the home indicator, or next to the keyboard. */
export function useBottomPadding(): number {
  const {bottom} = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) {
    return MIN_BOTTOM_PADDING;
  }
  // The iOS inset includes a margin; Android's ends at the navigation bar.
  return Platform.OS === 'android'
    ? bottom + MIN_BOTTOM_PADDING
    : Math.max(bottom, MIN_BOTTOM_PADDING);
}
