import type {ReactElement} from 'react';
import {Pressable} from 'react-native';

import {AppText} from '@/components/AppText';

interface ExtraKeyProps {
  label: string;
  accessibilityLabel: string;
  onPress(): void;
}

export function ExtraKey({
  label,
  accessibilityLabel,
  onPress,
}: ExtraKeyProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="min-h-12 min-w-[52px] items-center justify-center rounded-xl bg-surface px-2 active:opacity-60">
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.4}
        className={
          label.length === 1
            ? 'font-code text-heading text-foreground'
            : 'text-foreground'
        }>
        {label}
      </AppText>
    </Pressable>
  );
}
