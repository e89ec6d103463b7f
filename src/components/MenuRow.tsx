import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, type PressableProps} from 'react-native';

import {type Tone, TONE_STYLES} from '@/theme/tones';

import {AppText} from './AppText';
import {Icon} from './Icon';

interface MenuRowProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  trailing?: ReactNode;
}

export function MenuRow({
  icon,
  label,
  tone = 'neutral',
  trailing,
  ...pressableProps
}: MenuRowProps): ReactElement {
  const {textClass, iconColor} = TONE_STYLES[tone];
  return (
    <Pressable
      role="button"
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-60"
      {...pressableProps}>
      <Icon icon={icon} color={iconColor} />
      <AppText
        variant="label"
        className={`flex-1 font-inter-medium ${textClass}`}>
        {label}
      </AppText>
      {trailing}
    </Pressable>
  );
}
