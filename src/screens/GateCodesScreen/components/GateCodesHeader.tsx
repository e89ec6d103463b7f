import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {unsentEditCountAtom} from '@/atoms/pendingEdits';
import {isOfflineAtom, lastSyncedAtAtom} from '@/atoms/syncStatus';
import {TabHeader} from '@/components/TabHeader';
import {useRelativeTime} from '@/hooks/useRelativeTime';
import {formatCount} from '@/utils/formatCount';

function getSyncSummary(
  unsentEditCount: number,
  isOffline: boolean,
  lastSyncedText: string | null,
): string {
  if (unsentEditCount > 0) {
    return formatCount(unsentEditCount, 'unsent change', 'unsent changes');
  }
  if (isOffline || lastSyncedText === null) {
    return 'saved on this phone';
  }
  return lastSyncedText === 'just now'
    ? 'up to date'
    : `synced ${lastSyncedText}`;
}

export function GateCodesHeader({
  gateCount,
}: {
  gateCount: number;
}): ReactElement {
  const unsentEditCount = useAtomValue(unsentEditCountAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const lastSyncedText = useRelativeTime(useAtomValue(lastSyncedAtAtom));
  const subtitle = `${formatCount(gateCount, 'gate', 'gates')} · ${getSyncSummary(unsentEditCount, isOffline, lastSyncedText)}`;

  return (
    <TabHeader title="Gate codes" subtitle={gateCount > 0 ? subtitle : ''} />
  );
}
