import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useGoBack} from '@/hooks/useGoBack';

import {AppText} from './AppText';
import {IconButton} from './IconButton';

const EXIT_BUTTONS = {
  back: {icon: ChevronLeft, accessibilityLabel: 'Back'},
  close: {icon: X, accessibilityLabel: 'Close'},
};

interface NavigationHeaderProps {
  title?: string;
  exitButton?: keyof typeof EXIT_BUTTONS;
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function NavigationHeader({
  title,
  exitButton = 'back',
  action,
}: NavigationHeaderProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View className="min-h-[52px] flex-row items-center px-1">
      <IconButton {...EXIT_BUTTONS[exitButton]} onPress={goBack} />
      <View className="flex-1">
        {title !== undefined && (
          <AppText
            variant="label"
            role="heading"
            numberOfLines={1}
            className="text-center">
            {title}
          </AppText>
        )}
      </View>
      <View className="min-w-12 pr-4">{action}</View>
    </View>
  );
}
