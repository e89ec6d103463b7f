import {mkdir, moveFile} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {openCropper} from 'react-native-image-crop-picker';

import type {
  ImageEncodingOptions,
  ImagePickResult,
} from '@/services/ImagePicker';

import {CROP_DIRECTORY} from './directories';
import {limitImageSize, type ImageSize} from './imageSize';

/**
 * Returns the new URI. On Android the cropper writes to external storage,
 * which neither the system nor a sign out clears.
 */
async function moveToCropDirectory(sourcePath: string): Promise<string> {
  const targetPath = `${CROP_DIRECTORY}/${sourcePath.split('/').pop()}`;
  await mkdir(CROP_DIRECTORY);
  await moveFile(sourcePath, targetPath);
  return `file://${targetPath}`;
}

/** The cropper's output is always JPEG, also for a PNG or HEIC source. */
export async function cropImage(
  source: ImageSize & {uri: string},
  {maxSidePx, quality}: ImageEncodingOptions,
): Promise<ImagePickResult> {
  // iOS fits the output within width × height, which default to 200.
  // Android would stretch a free-form crop to exactly that size.
  const outputBounds =
    Platform.OS === 'ios' ? limitImageSize(source, maxSidePx) : {};
  try {
    const {path, width, height, size} = await openCropper({
      ...outputBounds,
      path: source.uri,
      mediaType: 'photo',
      freeStyleCropEnabled: true,
      cropperToolbarTitle: 'Crop the map',
      compressImageMaxWidth: maxSidePx,
      compressImageMaxHeight: maxSidePx,
      compressImageQuality: quality,
    });
    const uri = await moveToCropDirectory(path);
    return {status: 'picked', image: {uri, width, height, byteCount: size}};
  } catch (error) {
    switch ((error as {code?: string}).code) {
      case 'E_PICKER_CANCELLED':
        return {status: 'cancelled'};
      case 'E_NO_LIBRARY_PERMISSION':
        return {status: 'permissionDenied'};
      default:
        throw error;
    }
  }
}
