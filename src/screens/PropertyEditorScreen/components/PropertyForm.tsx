import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {FormScrollContent} from '@/components/FormScrollContent';

import type {PropertyFormValues} from '../form/propertyFormValues';
import {useMapImagePicker} from '../hooks/useMapImagePicker';
import {
  type PropertyDraft,
  usePropertyEditor,
} from '../hooks/usePropertyEditor';
import {AddressFields} from './AddressFields';
import {MapImageField} from './MapImageField';
import {NameFields} from './NameFields';
import {NotesField} from './NotesField';
import {PositionFields} from './PositionFields';
import {SaveBar} from './SaveBar';

interface PropertyFormProps {
  draft: PropertyDraft;
  autoFocus: boolean;
  onAddAnother(savedValues: PropertyFormValues): void;
}

export function PropertyForm({
  draft,
  autoFocus,
  onAddAnother,
}: PropertyFormProps): ReactElement {
  const {form, step, error, submitForm, confirmDeletion} =
    usePropertyEditor(draft);
  const isNew = draft.savedProperty === null;
  const picker = useMapImagePicker(image =>
    form.setValue('pickedImage', image, {shouldDirty: true}),
  );

  return (
    <FormProvider {...form}>
      <FormScrollContent>
        {/* A change made during a request would not be saved. */}
        <View
          collapsable={false}
          className={`gap-3.5 ${step ? 'pointer-events-none' : 'pointer-events-auto'}`}>
          <NameFields hasGateCode={isNew} autoFocus={autoFocus} />
          <AddressFields propertyId={draft.propertyId} />
          <PositionFields />
          <MapImageField propertyId={draft.propertyId} picker={picker} />
          <NotesField />
          {!isNew && (
            <Button
              variant="danger"
              icon={Trash2}
              label="Delete property"
              onPress={confirmDeletion}
            />
          )}
        </View>
      </FormScrollContent>
      <SaveBar
        step={picker.isCompressing ? 'compressingImage' : step}
        error={error}
        onSave={submitForm}
        onSaveAndAddAnother={isNew ? () => submitForm(onAddAnother) : undefined}
      />
    </FormProvider>
  );
}
