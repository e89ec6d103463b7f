import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {sessionAtom} from '@/atoms/session';
import {TabHeader} from '@/components/TabHeader';
import {formatCount} from '@/utils/formatCount';

export function PropertyListHeader({
  propertyCount,
}: {
  propertyCount: number;
}): ReactElement {
  const storeName = useAtomValue(sessionAtom)?.storeName;
  const countText =
    propertyCount > 0 && formatCount(propertyCount, 'property', 'properties');

  return (
    <TabHeader
      title="Properties"
      subtitle={[storeName, countText].filter(Boolean).join(' · ')}
    />
  );
}
