import type {ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';

import {validateAccessCode} from '@/utils/accessCode';

import {CodeField} from './CodeField';
import {useRevealOnFocus} from './FormScrollContent';
import type {TextFieldProps} from './TextField';

interface UnlockCodeFieldProps extends TextFieldProps {
  control: Control<{code: string}>;
}

/** The validated field of a form whose only value is an access code or a manager code. */
export function UnlockCodeField({
  control,
  onChangeText,
  ...fieldProps
}: UnlockCodeFieldProps): ReactElement {
  const focusProps = useRevealOnFocus();
  const {field, fieldState} = useController({
    control,
    name: 'code',
    rules: {validate: validateAccessCode},
  });

  return (
    <CodeField
      ref={field.ref}
      value={field.value}
      onChangeText={code => {
        field.onChange(code);
        onChangeText?.(code);
      }}
      errorMessage={fieldState.error?.message}
      returnKeyType="go"
      {...focusProps}
      {...fieldProps}
    />
  );
}
