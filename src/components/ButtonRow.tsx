import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {useLayoutSize} from '@/hooks/useLayoutSize';

interface ButtonRowProps {
  children: ReactNode;
  /** By default a longer label gets a wider button. */
  hasEqualWidths?: boolean;
}

/** Lays buttons out side by side, or stacked at a large text size. */
export function ButtonRow({
  children,
  hasEqualWidths = false,
}: ButtonRowProps): ReactElement {
  const {hasLargeText} = useLayoutSize();

  if (hasLargeText) {
    return <View className="gap-2.5">{children}</View>;
  }
  return (
    <View className="flex-row gap-2.5">
      {Children.map(
        children,
        child =>
          child && (
            <View className={hasEqualWidths ? 'flex-1' : 'shrink grow'}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}
