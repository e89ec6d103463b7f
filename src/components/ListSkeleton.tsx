import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useLayoutSize} from '@/hooks/useLayoutSize';

const TITLE_WIDTH_CLASSES = [
  'w-3/4',
  'w-1/2',
  'w-2/3',
  'w-2/5',
  'w-4/5',
  'w-3/5',
];

export function ListSkeleton(): ReactElement {
  const {isNarrow} = useLayoutSize();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="flex-1 overflow-hidden px-5">
      {TITLE_WIDTH_CLASSES.map(widthClass => (
        <View
          key={widthClass}
          className="h-[76px] flex-row items-center gap-3 border-b border-border">
          {!isNarrow && (
            <View className="h-11 w-11 rounded-[13px] bg-surface" />
          )}
          <View className="flex-1 gap-2.5">
            <View className={`h-4 rounded-badge bg-surface ${widthClass}`} />
            <View className="h-3 w-1/3 rounded-badge bg-surface" />
          </View>
          <View className="h-5 w-16 rounded-badge bg-surface" />
        </View>
      ))}
    </View>
  );
}
