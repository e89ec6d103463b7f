import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';

/** A rounded group of MenuRow elements with separators between them. */
export function MenuGroup({children}: PropsWithChildren): ReactElement {
  return (
    <View className="rounded-control bg-surface px-4">
      {Children.toArray(children).map((child, index) => (
        <View
          key={index}
          className={index > 0 ? 'border-t border-border' : undefined}>
          {child}
        </View>
      ))}
    </View>
  );
}
