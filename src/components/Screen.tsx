import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * Root of every full screen: background, top and side safe areas, keyboard
 * avoidance. The tab bar or BottomBar covers the bottom safe area.
 */
export function Screen({children}: PropsWithChildren): ReactElement {
  const {top, left, right} = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      className="flex-1 bg-background"
      style={{paddingTop: top, paddingLeft: left, paddingRight: right}}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isFocused}
        style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
