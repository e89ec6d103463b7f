import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';

interface SheetHeaderProps {
  title: string;
  subtitle: string;
}

export function SheetHeader({title, subtitle}: SheetHeaderProps): ReactElement {
  return (
    <View className="gap-0.5">
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText variant="description">{subtitle}</AppText>
    </View>
  );
}
