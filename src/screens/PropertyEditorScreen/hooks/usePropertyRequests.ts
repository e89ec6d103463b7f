import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {ApiError} from '@/api/ApiError';
import {useRuntime} from '@/hooks/useRuntime';
import {useServices} from '@/services/ServicesContext';

import type {PropertyFormValues} from '../form/propertyFormValues';
import {createPropertySaver, type SaveStep} from '../form/propertySaver';

export type RequestStep = SaveStep | 'deletingRecord';

export interface PropertyRequests {
  /** Null while no request is in flight. */
  step: RequestStep | null;
  /** The failure of the latest request. */
  error: Error | null;
  saveProperty(values: PropertyFormValues, onSuccess: () => void): void;
  deleteProperty(onSuccess: () => void): void;
}

export function usePropertyRequests(
  propertyId: string,
  isNew: boolean,
): PropertyRequests {
  const runtime = useRuntime();
  const {imagePicker} = useServices();
  const [step, setStep] = useState<RequestStep>('savingRecord');
  const [saver] = useState(() =>
    createPropertySaver({propertyId, isNew, runtime, imagePicker}),
  );
  const {mutate, isPending, error} = useMutation({
    mutationFn: (sendRequest: () => Promise<void>) => sendRequest(),
  });

  const sendDeletion = async (): Promise<void> => {
    setStep('deletingRecord');
    await runtime.api.deleteProperty(propertyId).catch(cause => {
      // Another manager, or an attempt whose response was lost, has deleted it.
      if (!(cause instanceof ApiError && cause.errorCode === 'not_found')) {
        throw cause;
      }
    });
    await runtime.sync.refreshCache();
  };

  return {
    step: isPending ? step : null,
    error,
    saveProperty: (values, onSuccess) =>
      mutate(() => saver(values, setStep), {onSuccess}),
    deleteProperty: onSuccess => mutate(sendDeletion, {onSuccess}),
  };
}
