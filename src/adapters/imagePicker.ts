import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import type {
  ImageEncodingOptions,
  ImagePicker,
  ImagePickResult,
  ImageSource,
} from '@/services/ImagePicker';

import {compressImage} from './imageCompressor';
import {cropImage} from './imageCropper';
import {requestCameraPermission} from './permissions';

const IOS_GALLERY_DISMISSAL_MS = 600;

async function openCamera(): Promise<ImagePickerResponse> {
  // Without the permission, launchCamera on iOS shows a black preview and reports no error.
  const status = await requestCameraPermission();
  if (status !== 'granted') {
    return {
      errorCode: status === 'unavailable' ? 'camera_unavailable' : 'permission',
    };
  }
  return launchCamera({mediaType: 'photo'});
}

async function openGallery(): Promise<ImagePickerResponse> {
  const response = await launchImageLibrary({mediaType: 'photo'});
  if (Platform.OS === 'ios' && response.assets) {
    // The gallery resolves while it is being dismissed, when iOS cannot present the cropper.
    await new Promise<void>(resolve =>
      setTimeout(resolve, IOS_GALLERY_DISMISSAL_MS),
    );
  }
  return response;
}

async function pickImage(
  source: ImageSource,
  options: ImageEncodingOptions,
): Promise<ImagePickResult> {
  const response = await (source === 'camera' ? openCamera() : openGallery());
  if (response.didCancel) {
    return {status: 'cancelled'};
  }
  if (response.errorCode === 'permission') {
    return {status: 'permissionDenied'};
  }
  if (response.errorCode === 'camera_unavailable') {
    return {status: 'cameraUnavailable'};
  }
  const {uri, width, height} = response.assets?.[0] ?? {};
  if (!uri || !width || !height) {
    throw new Error(
      `The ${source} returned no readable image: ${response.errorMessage ?? 'no errorMessage'}`,
    );
  }
  return cropImage({uri, width, height}, options);
}

export function createImagePicker(): ImagePicker {
  return {
    pickImage,
    compressImage,
    createUploadPart: async ({uri}) => ({
      uri,
      name: 'map.jpg',
      type: 'image/jpeg',
    }),
  };
}
