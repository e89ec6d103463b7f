import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';

import {ApiError} from '@/api/ApiError';
import type {Property} from '@/api/types';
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
  savedProperty: Property | null,
): PropertyRequests {
  const runtime = useRuntime();
  const {imagePicker} = useServices();
  const [step, setStep] = useState<RequestStep>('savingRecord');
  const [saver] = useState(() =>
    createPropertySaver({propertyId, savedProperty, runtime, imagePicker}),
  );
  // A second tap can arrive before the render that disables the button.
  const isInFlight = useRef(false);
  const {mutate, isPending, error} = useMutation({
    mutationFn: (sendRequest: () => Promise<void>) => sendRequest(),
    onSettled: () => {
      isInFlight.current = false;
    },
  });

  const startRequest: typeof mutate = (sendRequest, options) => {
    if (!isInFlight.current) {
      isInFlight.current = true;
      mutate(sendRequest, options);
    }
  };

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
      startRequest(() => saver(values, setStep), {onSuccess}),
    deleteProperty: onSuccess => startRequest(sendDeletion, {onSuccess}),
  };
}
