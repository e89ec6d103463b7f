import {StackActions, useNavigation} from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';

import {BottomBar} from './BottomBar';
import {Button} from './Button';
import {DroppedEditsBanner} from './DroppedEditsBanner';
import {EmptyState} from './EmptyState';
import {NavigationHeader} from './NavigationHeader';
import {Screen} from './Screen';
import {ScrollContent} from './ScrollContent';

/** Replaces the content of an open screen whose property was deleted. */
export function RemovedProperty(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <NavigationHeader />
      <ScrollContent>
        <DroppedEditsBanner />
        <EmptyState
          icon={MapPinOff}
          title="This property was removed"
          message="A manager took it off your store's list."
        />
      </ScrollContent>
      <BottomBar>
        <Button
          label="Back to the list"
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      </BottomBar>
    </Screen>
  );
}
