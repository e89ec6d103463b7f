import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {useLayoutSize} from '@/hooks/useLayoutSize';

interface FieldRowProps {
  /** Each child's share of the width; 0 is the width of its content. */
  weights: readonly number[];
  isStacked?: boolean;
  children: ReactNode;
}

/** Lays form controls out side by side, or stacked at a large text size. */
export function FieldRow({
  weights,
  isStacked = false,
  children,
}: FieldRowProps): ReactElement {
  const {hasLargeText} = useLayoutSize();
  const isColumn = isStacked || hasLargeText;

  return (
    <View className={isColumn ? 'gap-3.5' : 'flex-row gap-2.5'}>
      {Children.map(children, (child, index) => {
        const flex = isColumn ? 0 : weights[index];
        return child && <View style={flex ? {flex} : undefined}>{child}</View>;
      })}
    </View>
  );
}
