import type {ReactElement, Ref} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet, View} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen, with the standard margin and gap; className styles the content. */
export function ScrollContent({
  className,
  children,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollViewProps}>
      <View className={mergeClasses('grow gap-3.5 px-5 pb-5', className)}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
