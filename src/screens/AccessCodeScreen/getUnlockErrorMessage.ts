import {ApiError, NetworkError} from '@/api/ApiError';

export function getUnlockErrorMessage(error: Error): string {
  if (error instanceof NetworkError) {
    return 'Connect to the internet to unlock';
  }
  if (error instanceof ApiError) {
    return error.status === 429
      ? 'Too many wrong codes from this network'
      : 'Code not recognised';
  }
  return "Couldn't unlock on this phone. Try again.";
}
