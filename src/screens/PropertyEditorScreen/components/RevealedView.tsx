import {type PropsWithChildren, type ReactElement, useRef} from 'react';
import {View} from 'react-native';

import {useRevealView} from '@/components/FormScrollContent';

/** Scrolls the outcome of a button press into view when it first appears. */
export function RevealedView({children}: PropsWithChildren): ReactElement {
  const revealView = useRevealView();
  const viewRef = useRef<View>(null);
  const wasRevealed = useRef(false);

  const revealOnce = (): void => {
    if (!wasRevealed.current) {
      wasRevealed.current = true;
      revealView(viewRef.current);
    }
  };

  return (
    <View ref={viewRef} onLayout={revealOnce} className="gap-2">
      {children}
    </View>
  );
}
