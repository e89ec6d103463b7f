import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';

import {isManagerAtom} from '@/atoms/session';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';

const MANAGER_MESSAGE =
  'Add the apartments and hotels that your drivers deliver to.';
const DRIVER_MESSAGE =
  'Apartments and hotels appear here as your manager adds them. Managers unlock their tools in Settings.';

export function NoProperties(): ReactElement {
  const navigation = useNavigation();
  const isManager = useAtomValue(isManagerAtom);

  return (
    <EmptyState
      icon={Building2}
      tone="primary"
      title="No properties yet"
      message={isManager ? MANAGER_MESSAGE : DRIVER_MESSAGE}
      action={
        isManager && (
          <Button
            icon={Plus}
            label="Add property"
            onPress={() => navigation.navigate('PropertyEditor', {})}
          />
        )
      }
    />
  );
}
