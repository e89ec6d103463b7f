import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {isManagerAtom} from '@/atoms/session';
import {TextButton} from '@/components/TextButton';

export function EditPropertyButton({
  propertyId,
}: {
  propertyId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const isManager = useAtomValue(isManagerAtom);

  return isManager ? (
    <TextButton
      label="Edit property"
      size="large"
      onPress={() => navigation.navigate('PropertyEditor', {propertyId})}
    />
  ) : null;
}
