import {limitImageSize} from '@/adapters/imageSize';
import type {
  ImagePicker,
  ImagePickResult,
  ImageSource,
} from '@/services/ImagePicker';

export interface FakeImagePicker extends ImagePicker {
  /** What pickImage resolves, or rejects with. */
  nextResult: ImagePickResult | Error;
  pickedSources: ImageSource[];
}

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export function createFakeImagePicker(): FakeImagePicker {
  const picker: FakeImagePicker = {
    nextResult: {
      status: 'picked',
      image: {
        uri: 'file:///picked/map.jpg',
        width: 1600,
        height: 1200,
        byteCount: 400_000,
      },
    },
    pickedSources: [],
    async pickImage(source) {
      picker.pickedSources.push(source);
      if (picker.nextResult instanceof Error) {
        throw picker.nextResult;
      }
      return picker.nextResult;
    },
    /** The size shrinks in proportion to the area and to quality. */
    async compressImage(image, {maxSidePx, quality}) {
      const {width, height} = limitImageSize(image, maxSidePx);
      const areaRatio = (width * height) / (image.width * image.height);
      return {
        uri: `${image.uri}.compressed.jpg`,
        width,
        height,
        byteCount: Math.round(image.byteCount * areaRatio * quality),
      };
    },
    createUploadPart: async () =>
      new Blob([new Uint8Array(JPEG_SIGNATURE)], {type: 'image/jpeg'}),
  };
  return picker;
}
