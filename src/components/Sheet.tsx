import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBottomPadding} from '@/hooks/useBottomPadding';
import {DOUBLE_TAP_INTERVAL_MS} from '@/hooks/useDoubleTapGuard';
import {useGoBack} from '@/hooks/useGoBack';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
/** The backdrop above a full-height sheet remains a touch target. */
const MIN_BACKDROP_HEIGHT = 48;
const STATUS_BAR_GAP = 8;
const SLIDE_TIMING = {duration: 240, easing: Easing.out(Easing.cubic)};

interface SheetProps {
  children: ReactNode;
  /** Stays visible above the keyboard while children scroll. */
  footer?: ReactNode;
}

/** Root of a transparent modal route. A backdrop tap or a drag of the handle goes back. */
export function Sheet({children, footer}: SheetProps): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const {top} = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const offset = useSharedValue(ENTRY_OFFSET);

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  // The second tap of a double tap must not press a button that has just appeared under it.
  const [isBlockingTaps, setIsBlockingTaps] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsBlockingTaps(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    runOnJS: true,
    onUpdate: ({translationY}) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({translationY}) => {
      if (translationY > DISMISS_DISTANCE) {
        goBack();
      }
      // The route stays after a short drag, and when the screen prevents its removal.
      if (navigation.isFocused()) {
        offset.set(withTiming(0, SLIDE_TIMING));
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  return (
    <View className="flex-1 bg-black/60" onAccessibilityEscape={goBack}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={goBack}
          className="flex-1"
          style={{
            minHeight: Math.max(MIN_BACKDROP_HEIGHT, top + STATUS_BAR_GAP),
          }}
        />
        <Animated.View style={[styles.shrink, slideStyle]}>
          <View
            role="dialog"
            className="shrink rounded-t-sheet bg-surface-elevated"
            style={{paddingBottom}}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="h-8 items-center pt-2.5">
                <View className="h-[5px] w-10 rounded-full bg-border" />
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}>
              <View className="gap-3.5 px-5">{children}</View>
            </ScrollView>
            {footer && <View className="px-5 pt-2">{footer}</View>}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      {isBlockingTaps && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}, shrink: {flexShrink: 1}});
