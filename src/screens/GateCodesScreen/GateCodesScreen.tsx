import type {ListRenderItemInfo} from '@shopify/flash-list';
import KeyRound from 'lucide-react-native/icons/key-round';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import type {CachedProperty} from '@/atoms/cache';
import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {SearchField} from '@/components/SearchField';
import {SyncedList} from '@/components/SyncedList';
import {useConflictPrompt} from '@/hooks/useConflictPrompt';

import {GateCodeRow} from './components/GateCodeRow';
import {GateCodesHeader} from './components/GateCodesHeader';
import {useGatedProperties} from './hooks/useGatedProperties';

const EMPTY_STATE = (
  <EmptyState
    icon={KeyRound}
    tone="primary"
    title="No gate codes yet"
    message="Open a property and tap Edit gate code. It appears here for every driver."
  />
);

function renderRow({item}: ListRenderItemInfo<CachedProperty>): ReactElement {
  return <GateCodeRow property={item} />;
}

export function GateCodesScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const {gatedProperties, matchingProperties} = useGatedProperties(query);
  useConflictPrompt();

  return (
    <Screen>
      <View className="gap-3 px-5 pb-2.5">
        <GateCodesHeader gateCount={gatedProperties.length} />
        {(gatedProperties.length > 0 || query !== '') && (
          <SearchField
            label="Search name, address or code"
            query={query}
            onQueryChange={setQuery}
          />
        )}
      </View>
      <SyncedList
        properties={matchingProperties}
        query={query}
        renderItem={renderRow}
        emptyState={EMPTY_STATE}
      />
    </Screen>
  );
}
