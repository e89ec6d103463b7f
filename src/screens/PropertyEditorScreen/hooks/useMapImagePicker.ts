import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {Keyboard} from 'react-native';

import type {ImageSource, LocalImage} from '@/services/ImagePicker';
import {useServices} from '@/services/ServicesContext';

import {fitMapImage, PICK_OPTIONS} from '../form/fitMapImage';

export type PickFailure = 'permissionDenied' | 'cameraUnavailable' | 'error';

export interface MapImagePicker {
  isCompressing: boolean;
  failure: PickFailure | null;
  pickImage(source: ImageSource): void;
}

/** Calls onPicked with a cropped image that is within the API's limits. */
export function useMapImagePicker(
  onPicked: (image: LocalImage) => void,
): MapImagePicker {
  const {imagePicker, crashReporter} = useServices();
  const [isCompressing, setIsCompressing] = useState(false);

  const mutation = useMutation({
    mutationFn: async (source: ImageSource): Promise<PickFailure | null> => {
      Keyboard.dismiss();
      const result = await imagePicker.pickImage(source, PICK_OPTIONS);
      if (result.status !== 'picked') {
        return result.status === 'cancelled' ? null : result.status;
      }
      setIsCompressing(true);
      onPicked(await fitMapImage(result.image, imagePicker));
      return null;
    },
    onError: error => crashReporter.recordError(error),
    onSettled: () => setIsCompressing(false),
  });

  return {
    isCompressing,
    failure: mutation.isError ? 'error' : (mutation.data ?? null),
    pickImage: mutation.mutate,
  };
}
