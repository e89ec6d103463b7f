import type {ReactElement} from 'react';

import {BottomBar} from '@/components/BottomBar';
import {NavigationHeader} from '@/components/NavigationHeader';
import {RemovedProperty} from '@/components/RemovedProperty';
import {Screen} from '@/components/Screen';
import {useProperty} from '@/hooks/useProperty';
import type {StackScreenProps} from '@/navigation/routes';

import {FullScreenMap} from './components/FullScreenMap';
import {GateCodeBar} from './components/GateCodeBar';

export function PropertyMapScreen({
  route,
}: StackScreenProps<'PropertyMap'>): ReactElement {
  const {propertyId} = route.params;
  const property = useProperty(propertyId);

  if (property === null) {
    return <RemovedProperty />;
  }
  return (
    <Screen>
      <NavigationHeader title={property.name} exitButton="close" />
      <FullScreenMap property={property} />
      <BottomBar>
        <GateCodeBar propertyId={propertyId} />
      </BottomBar>
    </Screen>
  );
}
