import type {ReactElement} from 'react';

import {AppText} from '@/components/AppText';
import {NavigationHeader} from '@/components/NavigationHeader';
import {RemovedProperty} from '@/components/RemovedProperty';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {Section} from '@/components/Section';
import {useConflictPrompt} from '@/hooks/useConflictPrompt';
import {useProperty} from '@/hooks/useProperty';
import {useRefreshControl} from '@/hooks/useRefreshControl';
import type {StackScreenProps} from '@/navigation/routes';

import {EditPropertyButton} from './components/EditPropertyButton';
import {EditStatusBanner} from './components/EditStatusBanner';
import {GateCodeCard} from './components/GateCodeCard';
import {MapCard} from './components/MapCard';
import {PropertyActions} from './components/PropertyActions';
import {PropertyHeading} from './components/PropertyHeading';

export function PropertyDetailScreen({
  route,
}: StackScreenProps<'PropertyDetail'>): ReactElement {
  const {propertyId} = route.params;
  const property = useProperty(propertyId);
  const refreshControl = useRefreshControl();
  useConflictPrompt();

  if (property === null) {
    return <RemovedProperty />;
  }
  return (
    <Screen>
      <NavigationHeader
        action={<EditPropertyButton propertyId={propertyId} />}
      />
      <ScrollContent refreshControl={refreshControl}>
        <PropertyHeading property={property} />
        <GateCodeCard propertyId={propertyId} />
        <EditStatusBanner propertyId={propertyId} />
        <MapCard property={property} />
        {property.notes !== '' && (
          <Section title="Notes">
            <AppText>{property.notes}</AppText>
          </Section>
        )}
      </ScrollContent>
      <PropertyActions property={property} />
    </Screen>
  );
}
