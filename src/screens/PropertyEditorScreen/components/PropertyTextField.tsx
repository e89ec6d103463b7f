import type {ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';

import {CodeField} from '@/components/CodeField';
import {useRevealOnFocus} from '@/components/FormScrollContent';
import {TextField, type TextFieldProps} from '@/components/TextField';

import type {
  PropertyFormValues,
  TextFieldName,
} from '../form/propertyFormValues';

interface PropertyTextFieldProps extends TextFieldProps {
  name: TextFieldName;
  /** Receives focus on the return key. */
  nextName?: TextFieldName;
  /** The parent shows the error message. */
  isErrorHidden?: boolean;
}

/** A text field bound to the property form. */
export function PropertyTextField({
  name,
  nextName,
  isErrorHidden = false,
  onChangeText,
  ...fieldProps
}: PropertyTextFieldProps): ReactElement {
  const {setFocus, trigger} = useFormContext<PropertyFormValues>();
  const {field, fieldState} = useController<PropertyFormValues, TextFieldName>({
    name,
  });
  const focusProps = useRevealOnFocus();
  const Field = name === 'gateCode' ? CodeField : TextField;

  const changeText = (text: string): void => {
    field.onChange(text);
    onChangeText?.(text);
    // Look up validates before any submit, when the form does not revalidate by itself.
    if (fieldState.invalid) {
      trigger(name);
    }
  };

  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={changeText}
      errorMessage={isErrorHidden ? undefined : fieldState.error?.message}
      isInvalid={fieldState.invalid}
      autoComplete="off"
      autoCorrect={false}
      {...focusProps}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      })}
      {...fieldProps}
    />
  );
}
