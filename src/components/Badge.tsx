import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {type Tone, TONE_STYLES} from '@/theme/tones';

import {AppText} from './AppText';
import {Icon} from './Icon';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({label, tone, icon}: BadgeProps): ReactElement {
  const {backgroundClass, textClass, iconColor} = TONE_STYLES[tone];
  return (
    <View
      className={`flex-row items-center gap-1 rounded-badge px-2 py-[3px] ${backgroundClass}`}>
      {icon && <Icon icon={icon} color={iconColor} size={13} />}
      <AppText variant="badge" className={textClass}>
        {label}
      </AppText>
    </View>
  );
}
