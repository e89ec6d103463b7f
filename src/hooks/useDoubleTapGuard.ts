import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns onPress, muted just after a sheet closes so that a double tap on the sheet's button cannot reach it. */
export function useDoubleTapGuard(onPress: () => void): () => void {
  const hasLostFocus = useRef(false);
  const refocusedAt = useRef(0);

  useFocusEffect(
    useCallback(() => {
      refocusedAt.current = hasLostFocus.current ? Date.now() : 0;
      return () => {
        hasLostFocus.current = true;
      };
    }, []),
  );

  return () => {
    // The difference is negative after the clock is set back.
    if (Math.abs(Date.now() - refocusedAt.current) >= DOUBLE_TAP_INTERVAL_MS) {
      onPress();
    }
  };
}
