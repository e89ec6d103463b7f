import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';

import {isManagerAtom, sessionAtom} from '@/atoms/session';
import {IconButton} from '@/components/IconButton';
import {TabHeader} from '@/components/TabHeader';
import {formatCount} from '@/utils/formatCount';

export function PropertyListHeader({
  propertyCount,
}: {
  propertyCount: number;
}): ReactElement {
  const navigation = useNavigation();
  const isManager = useAtomValue(isManagerAtom);
  const storeName = useAtomValue(sessionAtom)?.storeName;
  const countText =
    propertyCount > 0 && formatCount(propertyCount, 'property', 'properties');

  return (
    <TabHeader
      title="Properties"
      subtitle={[storeName, countText].filter(Boolean).join(' · ')}
      action={
        isManager && (
          <IconButton
            icon={Plus}
            color="primaryText"
            accessibilityLabel="Add property"
            onPress={() => navigation.navigate('PropertyEditor', {})}
            className="bg-primary-subtle"
          />
        )
      }
    />
  );
}
