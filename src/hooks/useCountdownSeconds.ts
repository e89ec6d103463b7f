import {useEffect, useReducer} from 'react';

/** Returns the whole seconds left until deadlineMs, updated each second; 0 when past or null. */
export function useCountdownSeconds(deadlineMs: number | null): number {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const remainingMs = Math.max(0, (deadlineMs ?? 0) - Date.now());

  useEffect(() => {
    if (remainingMs === 0) {
      return undefined;
    }
    const timer = setTimeout(rerender, remainingMs % 1000 || 1000);
    return () => clearTimeout(timer);
  });

  return Math.ceil(remainingMs / 1000);
}
