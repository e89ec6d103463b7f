import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';

const VARIANT_CLASSES = {
  title: 'font-inter-bold text-title tracking-[-0.5px] text-foreground',
  heading: 'font-inter-bold text-heading tracking-[-0.3px] text-foreground',
  label: 'font-inter-semibold text-label tracking-[-0.2px] text-foreground',
  body: 'font-inter text-body text-foreground',
  description: 'font-inter text-body text-foreground-secondary',
  caption: 'font-inter-semibold text-secondary text-foreground-secondary',
  secondary: 'font-inter text-secondary text-foreground-secondary',
  badge: 'font-inter-semibold text-badge text-foreground',
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
}

export function AppText({
  variant = 'body',
  className,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={mergeClasses(VARIANT_CLASSES[variant], className)}
      {...textProps}
    />
  );
}
