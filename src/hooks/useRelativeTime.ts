import {atom, useAtomValue} from 'jotai';

import {formatRelativeTime} from '@/utils/formatRelativeTime';

const TICK_INTERVAL_MS = 15_000;

/** One timer for all subscribers; it runs only while one is mounted. */
const tickCountAtom = atom(0);
tickCountAtom.onMount = setTickCount => {
  const timer = setInterval(
    () => setTickCount(count => count + 1),
    TICK_INTERVAL_MS,
  );
  return () => clearInterval(timer);
};

/** Returns text such as "2 hours ago" that advances while mounted; null for a null time. */
export function useRelativeTime(time: string | number | null): string | null {
  useAtomValue(tickCountAtom);
  return time === null ? null : formatRelativeTime(time, Date.now());
}
