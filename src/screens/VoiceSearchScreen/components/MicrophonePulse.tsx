import Mic from 'lucide-react-native/icons/mic';
import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {Icon} from '@/components/Icon';

/** Reanimated skips the animation when Reduce Motion is on. */
export function MicrophonePulse(): ReactElement {
  const scale = useSharedValue(1);

  useEffect(() => {
    scale.set(withRepeat(withTiming(0.86, {duration: 700}), -1, true));
    return () => cancelAnimation(scale);
  }, [scale]);

  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  return (
    <View className="h-[164px] w-[164px] items-center justify-center">
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View className="flex-1 rounded-full bg-primary-subtle p-5">
          <View className="flex-1 rounded-full bg-primary opacity-30" />
        </View>
      </Animated.View>
      <View className="h-[88px] w-[88px] items-center justify-center rounded-full bg-primary">
        <Icon icon={Mic} color="onPrimary" size={36} />
      </View>
    </View>
  );
}
