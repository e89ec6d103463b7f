import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  action?: ReactNode;
}

export function TabHeader({
  title,
  subtitle,
  action,
}: TabHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pt-2">
      <View className="flex-1">
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText variant="secondary" className="min-h-5">
          {subtitle}
        </AppText>
      </View>
      {action}
    </View>
  );
}
