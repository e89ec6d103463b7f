import {StackActions, useNavigation} from '@react-navigation/native';
import type {UseFormReturn} from 'react-hook-form';
import {Keyboard} from 'react-native';

import type {Property} from '@/api/types';
import {useConfirmation} from '@/hooks/useConfirmation';
import {useExitGuard} from '@/hooks/useExitGuard';
import {useToast} from '@/hooks/useToast';

import {isPositionStale} from '../form/position';
import type {PropertyFormValues} from '../form/propertyFormValues';
import {usePropertyForm} from './usePropertyForm';
import {type RequestStep, usePropertyRequests} from './usePropertyRequests';

/** One property being added or edited. */
export interface PropertyDraft {
  propertyId: string;
  /** The record when the editor opened; null for a new property. */
  savedProperty: Property | null;
  initialValues: PropertyFormValues;
}

export interface PropertyEditor {
  form: UseFormReturn<PropertyFormValues>;
  step: RequestStep | null;
  error: Error | null;
  /** Validates and saves. Without onSaved, the screen then closes. */
  submitForm(onSaved?: (values: PropertyFormValues) => void): void;
  confirmDeletion(): void;
}

export function usePropertyEditor({
  propertyId,
  savedProperty,
  initialValues,
}: PropertyDraft): PropertyEditor {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const form = usePropertyForm(initialValues);
  const {step, error, saveProperty, deleteProperty} = usePropertyRequests(
    propertyId,
    savedProperty,
  );
  const disableExitGuard = useExitGuard({
    hasChanges: form.formState.isDirty,
    isBusy: step !== null,
  });

  const confirmStalePosition = (values: PropertyFormValues): Promise<boolean> =>
    requestConfirmation({
      title: 'Keep the old pin?',
      message: `The address changed, but Navigate will still take drivers to the pin for ${values.positionStreet.trim()}.`,
      confirmLabel: 'Save with the old pin',
      cancelLabel: 'Keep editing',
    });

  const closeEditor = (): void => {
    disableExitGuard();
    navigation.goBack();
  };

  const submitForm: PropertyEditor['submitForm'] = (onSaved = closeEditor) => {
    // Blurs the focused field, so that it is scrolled to if it is the first invalid one.
    Keyboard.dismiss();
    form.handleSubmit(async values => {
      if (isPositionStale(values) && !(await confirmStalePosition(values))) {
        return;
      }
      saveProperty(values, () => {
        showToast({tone: 'success', message: `${values.name.trim()} saved`});
        onSaved(values);
      });
    })();
  };

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this property?',
      message: `${initialValues.name}, its map and its gate code will disappear from every driver's phone.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      deleteProperty(() => {
        showToast({tone: 'success', message: `${initialValues.name} deleted`});
        disableExitGuard();
        navigation.dispatch(StackActions.popToTop());
      });
    }
  };

  return {form, step, error, submitForm, confirmDeletion};
}
