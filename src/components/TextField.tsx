import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {mergeClasses} from '@/theme/mergeClasses';
import {useTheme} from '@/theme/ThemeContext';

import {AppText} from './AppText';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces hint and marks the field invalid. */
  errorMessage?: string;
  /** Marks the field invalid when the message is shown elsewhere. */
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** className styles the input text. */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  isInvalid = false,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colorScheme, palette} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const footerText = errorMessage ?? hint;
  useAnnouncement(errorMessage);

  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <AppText variant="caption" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        className={mergeClasses(
          'flex-row items-center gap-2.5 rounded-control border-2 border-surface bg-surface pl-3.5',
          trailing ? 'pr-0.5' : 'pr-3.5',
          isFocused && 'border-primary',
          (isInvalid || errorMessage !== undefined) && 'border-danger-text',
        )}>
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={footerText}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.foregroundSecondary}
          cursorColor={palette.primary}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={mergeClasses(
            'min-h-[52px] min-w-0 flex-1 p-0 font-inter text-[17px] text-foreground',
            className,
          )}
          {...inputProps}
        />
        {trailing}
      </View>
      {footerText !== undefined && (
        <AppText
          variant="secondary"
          className={mergeClasses(
            errorMessage !== undefined && 'font-inter-medium text-danger-text',
          )}>
          {footerText}
        </AppText>
      )}
    </View>
  );
}
