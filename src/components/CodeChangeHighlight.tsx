import {type ReactElement, useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {useTheme} from '@/theme/ThemeContext';

interface CodeChangeHighlightProps {
  propertyId: string;
  code: string | null;
}

/** Briefly tints its parent when code changes. A recycled row's change of propertyId does not count. */
export function CodeChangeHighlight({
  propertyId,
  code,
}: CodeChangeHighlightProps): ReactElement {
  const {palette} = useTheme();
  const opacity = useSharedValue(0);
  const previous = useRef({propertyId, code});

  useEffect(() => {
    if (
      previous.current.propertyId === propertyId &&
      previous.current.code !== code
    ) {
      opacity.set(
        withSequence(
          withTiming(0.55, {duration: 150}),
          withTiming(0, {duration: 1100}),
        ),
      );
    }
    previous.current = {propertyId, code};
  }, [propertyId, code, opacity]);

  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {backgroundColor: palette.primary},
        fadeStyle,
      ]}
    />
  );
}
