import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

import {useBottomPadding} from '@/hooks/useBottomPadding';

/** Holds a screen's main actions at the bottom edge, or above the keyboard. */
export function BottomBar({children}: PropsWithChildren): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <View
      className="gap-2.5 border-t border-border bg-surface-elevated px-5 pt-3"
      style={{paddingBottom}}>
      {children}
    </View>
  );
}
