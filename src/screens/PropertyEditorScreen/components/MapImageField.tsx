import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {FieldRow} from '@/components/FieldRow';
import {IconButton} from '@/components/IconButton';
import {Section} from '@/components/Section';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useProperty} from '@/hooks/useProperty';
import {useServices} from '@/services/ServicesContext';

import type {PropertyFormValues} from '../form/propertyFormValues';
import type {MapImagePicker, PickFailure} from '../hooks/useMapImagePicker';
import {useSetFormValues} from '../hooks/useSetFormValues';
import {MapImagePreview} from './MapImagePreview';
import {RevealedView} from './RevealedView';

const FAILURE_MESSAGES: Record<PickFailure, string> = {
  permissionDenied:
    'Allow Gatebook to use the camera and photos, then try again.',
  cameraUnavailable: "The camera isn't available. Choose from the gallery.",
  error: "That image couldn't be used. Try another one.",
};

interface MapImageFieldProps {
  propertyId: string;
  picker: MapImagePicker;
}

export function MapImageField({
  propertyId,
  picker: {pickImage, isCompressing, failure},
}: MapImageFieldProps): ReactElement {
  const {voicePermissions} = useServices();
  const {isNarrow} = useLayoutSize();
  // The current record: a map that another manager replaced is no longer on the phone.
  const savedProperty = useProperty(propertyId);
  const setFormValues = useSetFormValues();
  const [pickedImage, mapImagePath] = useWatch<
    PropertyFormValues,
    ['pickedImage', 'mapImagePath']
  >({name: ['pickedImage', 'mapImagePath']});
  useAnnouncement(failure && FAILURE_MESSAGES[failure]);

  const settingsAction = {
    label: 'Open settings',
    onPress: () => voicePermissions.openSettings(),
  };

  return (
    <Section title="Map">
      <MapImagePreview
        pickedImage={pickedImage}
        savedProperty={mapImagePath === null ? null : savedProperty}
      />
      <FieldRow weights={[1, 1, 0]}>
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : ImageIcon}
          label="Gallery"
          isDisabled={isCompressing}
          onPress={() => pickImage('gallery')}
          className="px-1"
        />
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : Camera}
          label="Camera"
          isDisabled={isCompressing}
          onPress={() => pickImage('camera')}
          className="px-1"
        />
        {(pickedImage ?? mapImagePath) !== null && (
          <IconButton
            icon={Trash2}
            accessibilityLabel="Remove map"
            onPress={() =>
              setFormValues({pickedImage: null, mapImagePath: null})
            }
            className="h-14 w-auto min-w-14 bg-surface"
          />
        )}
      </FieldRow>
      {failure && (
        <RevealedView>
          <Banner
            tone="danger"
            icon={CircleAlert}
            message={FAILURE_MESSAGES[failure]}
            action={failure === 'permissionDenied' ? settingsAction : undefined}
          />
        </RevealedView>
      )}
    </Section>
  );
}
