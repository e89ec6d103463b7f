import {useAtomValue} from 'jotai';

import type {DeliveryArea} from '@/api/types';
import {sessionAtom} from '@/atoms/session';

/** Returns null until the first session check succeeds. */
export function useDeliveryArea(): DeliveryArea | null {
  return useAtomValue(sessionAtom)?.deliveryArea ?? null;
}
