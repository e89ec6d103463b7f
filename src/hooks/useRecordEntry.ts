import {type Atom, atom, useAtomValue} from 'jotai';
import {useMemo} from 'react';

/** Subscribes to one key of a record atom; changes to other keys cause no render. */
export function useRecordEntry<Value>(
  recordAtom: Atom<Readonly<Record<string, Value>>>,
  key: string,
): Value | null {
  const entryAtom = useMemo(
    () => atom(get => get(recordAtom)[key] ?? null),
    [recordAtom, key],
  );
  return useAtomValue(entryAtom);
}
