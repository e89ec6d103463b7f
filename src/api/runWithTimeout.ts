import {NetworkError} from './ApiError';

/**
 * Aborts operation and rejects with NetworkError after timeoutMs, or when
 * parentSignal aborts, even if operation ignores its signal.
 */
export function runWithTimeout<T>(
  operation: (signal: AbortSignal) => Promise<T>,
  timeoutMs: number,
  parentSignal?: AbortSignal,
): Promise<T> {
  if (parentSignal?.aborted) {
    return Promise.reject(new NetworkError('Request was cancelled'));
  }
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(
      () => abortOperation(`Request timed out after ${timeoutMs} ms`),
      timeoutMs,
    );

    function releaseResources(): void {
      clearTimeout(timer);
      parentSignal?.removeEventListener('abort', handleParentAbort);
    }

    function abortOperation(message: string): void {
      releaseResources();
      reject(new NetworkError(message));
      controller.abort();
    }

    function handleParentAbort(): void {
      abortOperation('Request was cancelled');
    }

    parentSignal?.addEventListener('abort', handleParentAbort);
    operation(controller.signal).then(resolve, reject).then(releaseResources);
  });
}
