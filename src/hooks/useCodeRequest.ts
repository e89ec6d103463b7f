import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';

import {ApiError} from '@/api/ApiError';

import {useCountdownSeconds} from './useCountdownSeconds';

export interface CodeRequest {
  mutation: UseMutationResult<void, Error, string>;
  /** The rest of a 429 response's Retry-After; otherwise 0. */
  retrySeconds: number;
}

/** Runs a request that sends a code and that the API rate-limits. */
export function useCodeRequest(
  sendCode: (code: string) => Promise<void>,
): CodeRequest {
  const [retryAtMs, setRetryAtMs] = useState<number | null>(null);
  const mutation = useMutation({
    mutationFn: (code: string) => sendCode(code),
    onError: error => {
      if (error instanceof ApiError && error.retryAfterMs !== null) {
        setRetryAtMs(Date.now() + error.retryAfterMs);
      }
    },
  });
  return {mutation, retrySeconds: useCountdownSeconds(retryAtMs)};
}
