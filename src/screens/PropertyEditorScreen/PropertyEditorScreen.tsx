import {useStore} from 'jotai';
import {type ReactElement, useState} from 'react';

import {propertiesByIdAtom} from '@/atoms/cache';
import {NavigationHeader} from '@/components/NavigationHeader';
import {RemovedProperty} from '@/components/RemovedProperty';
import {Screen} from '@/components/Screen';
import type {StackScreenProps} from '@/navigation/routes';
import {useServices} from '@/services/ServicesContext';

import {PropertyForm} from './components/PropertyForm';
import {
  BLANK_FORM_VALUES,
  buildFormValues,
  type PropertyFormValues,
} from './form/propertyFormValues';
import type {PropertyDraft} from './hooks/usePropertyEditor';

export function PropertyEditorScreen({
  route,
}: StackScreenProps<'PropertyEditor'>): ReactElement {
  const services = useServices();
  const store = useStore();

  const createNewDraft = (city = ''): PropertyDraft => ({
    propertyId: services.createUuid(),
    savedProperty: null,
    initialValues: {...BLANK_FORM_VALUES, city},
  });

  // The cache is read once, so that a refresh cannot replace what the manager typed.
  const [firstDraft] = useState((): PropertyDraft | undefined => {
    const {propertyId} = route.params;
    if (propertyId === undefined) {
      return createNewDraft();
    }
    const property = store.get(propertiesByIdAtom)[propertyId];
    return (
      property && {
        propertyId,
        savedProperty: property,
        initialValues: buildFormValues(property),
      }
    );
  });
  const [draft, setDraft] = useState(firstDraft);

  // Not the postcode: it varies within a delivery area, and Navigate uses it for a property without a pin.
  const startNextDraft = ({city}: PropertyFormValues): void =>
    setDraft(createNewDraft(city));

  if (draft === undefined) {
    return <RemovedProperty />;
  }
  return (
    <Screen>
      <NavigationHeader
        exitButton="close"
        title={draft.savedProperty ? 'Edit property' : 'Add property'}
      />
      {/* A new key resets the fields, the upload and the scroll offset. */}
      <PropertyForm
        key={draft.propertyId}
        draft={draft}
        autoFocus={draft !== firstDraft}
        onAddAnother={startNextDraft}
      />
    </Screen>
  );
}
