import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';

import {mergeClasses} from '@/theme/mergeClasses';
import {useTheme} from '@/theme/ThemeContext';
import {TONE_STYLES, type ToneStyle} from '@/theme/tones';

import {AppText} from './AppText';
import {Icon} from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'subtle' | 'danger';

const BUTTON_STYLES: Record<ButtonVariant, ToneStyle> = {
  primary: {
    backgroundClass: 'bg-primary',
    textClass: 'text-on-primary',
    iconColor: 'onPrimary',
  },
  secondary: TONE_STYLES.neutral,
  subtle: TONE_STYLES.primary,
  danger: TONE_STYLES.danger,
};

const DISABLED_STYLE: ToneStyle = {
  backgroundClass: 'bg-surface',
  textClass: 'text-foreground-secondary',
  iconColor: 'foregroundSecondary',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const {palette} = useTheme();
  const {backgroundClass, textClass, iconColor} = isDisabled
    ? DISABLED_STYLE
    : BUTTON_STYLES[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-14 flex-row items-center justify-center gap-2 rounded-control px-3 py-2 active:opacity-70',
        backgroundClass,
        className,
      )}>
      {isBusy && <ActivityIndicator aria-hidden color={palette[iconColor]} />}
      {!isBusy && icon && <Icon icon={icon} color={iconColor} />}
      <AppText
        variant="label"
        className={mergeClasses('shrink text-center', textClass)}>
        {label}
      </AppText>
    </Pressable>
  );
}
