import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {pendingEditsAtom} from '@/atoms/pendingEdits';
import {isOfflineAtom} from '@/atoms/syncStatus';
import {TabHeader} from '@/components/TabHeader';
import {formatCount} from '@/utils/formatCount';

function getSyncSummary(unsentEditCount: number, isOffline: boolean): string {
  if (unsentEditCount > 0) {
    return formatCount(unsentEditCount, 'unsent change', 'unsent changes');
  }
  return isOffline ? 'saved on this phone' : 'up to date';
}

export function GateCodesHeader({
  gateCount,
}: {
  gateCount: number;
}): ReactElement {
  const unsentEditCount = Object.keys(useAtomValue(pendingEditsAtom)).length;
  const isOffline = useAtomValue(isOfflineAtom);
  const subtitle = `${formatCount(gateCount, 'gate', 'gates')} · ${getSyncSummary(unsentEditCount, isOffline)}`;

  return (
    <TabHeader title="Gate codes" subtitle={gateCount > 0 ? subtitle : ''} />
  );
}
