import {useAtomValue} from 'jotai';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';

import {droppedEditsAtom} from '@/atoms/pendingEdits';
import {useRuntime} from '@/hooks/useRuntime';

import {Banner} from './Banner';

export function DroppedEditsBanner(): ReactElement | null {
  const {sync} = useRuntime();
  const droppedEdits = useAtomValue(droppedEditsAtom);

  if (droppedEdits.length === 0) {
    return null;
  }
  const propertyNames = droppedEdits
    .map(edit => edit.propertyName ?? 'a property')
    .join(', ');
  return (
    <Banner
      tone="primary"
      icon={Info}
      message={`A manager removed ${propertyNames}, so your gate code change was not saved.`}
      action={{label: 'OK', onPress: sync.dismissDroppedEdits}}
    />
  );
}
