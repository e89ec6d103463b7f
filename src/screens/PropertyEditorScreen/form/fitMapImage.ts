import type {
  ImageEncodingOptions,
  ImagePicker,
  LocalImage,
} from '@/services/ImagePicker';
import {MAX_MAP_SIDE_PX} from '@/services/maps';

const MAX_BYTE_COUNT = 1_500_000;

export const PICK_OPTIONS: ImageEncodingOptions = {
  maxSidePx: MAX_MAP_SIDE_PX,
  quality: 0.8,
};

/** Quality is lowered before resolution, which keeps unit numbers legible. */
const COMPRESSION_STEPS: ImageEncodingOptions[] = [
  {maxSidePx: MAX_MAP_SIDE_PX, quality: 0.7},
  {maxSidePx: MAX_MAP_SIDE_PX, quality: 0.5},
  {maxSidePx: 1600, quality: 0.5},
  {maxSidePx: 1200, quality: 0.5},
];

function isWithinLimits({width, height, byteCount}: LocalImage): boolean {
  return (
    Math.max(width, height) <= MAX_MAP_SIDE_PX && byteCount <= MAX_BYTE_COUNT
  );
}

/** Returns image, or its least compressed copy that is within the API's limits. */
export async function fitMapImage(
  image: LocalImage,
  imagePicker: Pick<ImagePicker, 'compressImage'>,
): Promise<LocalImage> {
  if (isWithinLimits(image)) {
    return image;
  }
  for (const options of COMPRESSION_STEPS) {
    const compressedImage = await imagePicker.compressImage(image, options);
    if (isWithinLimits(compressedImage)) {
      return compressedImage;
    }
  }
  throw new Error(
    `A ${image.width} × ${image.height} image of ${image.byteCount} bytes did not compress to ${MAX_BYTE_COUNT} bytes`,
  );
}
