import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({title, children}: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <AppText variant="caption" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}
