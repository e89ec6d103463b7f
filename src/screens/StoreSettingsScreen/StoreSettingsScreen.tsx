import {type ReactElement, useState} from 'react';

import {NavigationHeader} from '@/components/NavigationHeader';
import {Screen} from '@/components/Screen';

import {AccessCodeForm} from './components/AccessCodeForm';
import {NewAccessCode} from './components/NewAccessCode';

export function StoreSettingsScreen(): ReactElement {
  const [newCode, setNewCode] = useState<string | null>(null);

  return (
    <Screen>
      <NavigationHeader title="Store settings" />
      {newCode === null ? (
        <AccessCodeForm onReplaced={setNewCode} />
      ) : (
        <NewAccessCode code={newCode} />
      )}
    </Screen>
  );
}
