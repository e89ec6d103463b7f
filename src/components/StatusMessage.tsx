import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useLayoutSize} from '@/hooks/useLayoutSize';
import {mergeClasses} from '@/theme/mergeClasses';
import {type Tone, TONE_STYLES} from '@/theme/tones';

import {AppText} from './AppText';
import {Icon} from './Icon';

export interface StatusMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** A centered icon, title and explanation. */
export function StatusMessage({
  icon,
  tone = 'neutral',
  title,
  message,
}: StatusMessageProps): ReactElement {
  const {backgroundClass, iconColor} = TONE_STYLES[tone];
  const {isShort} = useLayoutSize();

  return (
    <View className="items-center gap-2">
      <View
        className={mergeClasses(
          'mb-2 items-center justify-center rounded-full',
          isShort ? 'h-14 w-14' : 'h-20 w-20',
          backgroundClass,
        )}>
        <Icon icon={icon} color={iconColor} size={isShort ? 26 : 34} />
      </View>
      <AppText
        variant="heading"
        role="heading"
        className="self-stretch text-center">
        {title}
      </AppText>
      <AppText variant="description" className="self-stretch text-center">
        {message}
      </AppText>
    </View>
  );
}
