import {useNavigation} from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';

import type {Property} from '@/api/types';
import {BottomBar} from '@/components/BottomBar';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {useDoubleTapGuard} from '@/hooks/useDoubleTapGuard';
import {useGateCode} from '@/hooks/useGateCode';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useStartNavigation} from '@/hooks/useStartNavigation';

export function PropertyActions({
  property,
}: {
  property: Property;
}): ReactElement {
  const navigation = useNavigation();
  const startNavigation = useStartNavigation();
  const navigateToProperty = useDoubleTapGuard(() => startNavigation(property));
  const {isNarrow} = useLayoutSize();
  const {pendingEdit} = useGateCode(property.id);
  const editRouteName =
    pendingEdit?.state === 'conflict' ? 'GateCodeConflict' : 'GateCodeEditor';

  return (
    <BottomBar>
      <ButtonRow>
        <Button
          variant="secondary"
          label="Edit gate code"
          icon={isNarrow ? undefined : Pencil}
          onPress={() =>
            navigation.navigate(editRouteName, {propertyId: property.id})
          }
        />
        <Button
          label="Navigate"
          icon={Navigation}
          onPress={navigateToProperty}
        />
      </ButtonRow>
    </BottomBar>
  );
}
