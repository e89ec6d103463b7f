import type {ReactElement} from 'react';

import {mergeClasses} from '@/theme/mergeClasses';

import {TextField, type TextFieldProps} from './TextField';

/** A monospace field whose text the keyboard must not correct, complete or learn. */
export function CodeField({
  className,
  ...fieldProps
}: TextFieldProps): ReactElement {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      className={mergeClasses('font-code', className)}
      {...fieldProps}
    />
  );
}
