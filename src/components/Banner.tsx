import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useLayoutSize} from '@/hooks/useLayoutSize';
import {type Tone, TONE_STYLES} from '@/theme/tones';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {TextButton} from './TextButton';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  message: string;
  /** Replaces message for a screen reader, for example to spell a code. */
  accessibilityLabel?: string;
  action?: {label: string; onPress(): void};
}

export function Banner({
  tone,
  icon,
  message,
  accessibilityLabel,
  action,
}: BannerProps): ReactElement {
  const {backgroundClass, textClass, iconColor} = TONE_STYLES[tone];
  const {hasLargeText} = useLayoutSize();
  const actionButton = action && <TextButton tone={tone} {...action} />;

  return (
    <View className={`rounded-[14px] px-3.5 ${backgroundClass}`}>
      <View className="flex-row items-center gap-2.5">
        <Icon icon={icon} color={iconColor} size={18} />
        <AppText
          variant="secondary"
          aria-label={accessibilityLabel}
          className={`flex-1 py-3 font-inter-medium ${textClass}`}>
          {message}
        </AppText>
        {!hasLargeText && actionButton}
      </View>
      {hasLargeText && <View className="items-end">{actionButton}</View>}
    </View>
  );
}
