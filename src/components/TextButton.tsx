import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {type Tone, TONE_STYLES} from '@/theme/tones';

import {AppText} from './AppText';

interface TextButtonProps {
  label: string;
  onPress(): void;
  tone?: Tone;
  size?: 'small' | 'large';
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  tone = 'primary',
  size = 'small',
  accessibilityLabel = label,
}: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 items-center justify-center active:opacity-60">
      <AppText
        variant={size === 'large' ? 'label' : 'caption'}
        className={TONE_STYLES[tone].textClass}>
        {label}
      </AppText>
    </Pressable>
  );
}
