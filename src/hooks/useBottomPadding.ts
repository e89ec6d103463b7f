import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsKeyboardVisible} from './useIsKeyboardVisible';

const MIN_BOTTOM_PADDING = 12;

/** Padding that keeps bottom-anchored content clear of the home indicator, or next to the keyboard. */
export function useBottomPadding(): number {
  const {bottom} = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return isKeyboardVisible
    ? MIN_BOTTOM_PADDING
    : Math.max(bottom, MIN_BOTTOM_PADDING);
}
