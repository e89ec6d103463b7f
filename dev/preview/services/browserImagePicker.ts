import {limitImageSize} from '@/adapters/imageSize';
import type {
  ImageEncodingOptions,
  ImagePicker,
  LocalImage,
} from '@/services/ImagePicker';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function encodeJpeg(
  source: Blob,
  {maxSidePx, quality}: ImageEncodingOptions,
): Promise<LocalImage> {
  const bitmap = await createImageBitmap(source);
  const {width, height} = limitImageSize(bitmap, maxSidePx);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // JPEG has no alpha channel, and transparent pixels would become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);

  const blob = await canvas.convertToBlob({type: 'image/jpeg', quality});
  return {uri: URL.createObjectURL(blob), width, height, byteCount: blob.size};
}

async function readImage(image: LocalImage): Promise<Blob> {
  const response = await fetch(image.uri);
  return response.blob();
}

/** Opens the file dialog for both the gallery and the camera. It has no cropper. */
export function createBrowserImagePicker(): ImagePicker {
  return {
    async pickImage(_source, options) {
      const file = await chooseFile();
      return file
        ? {status: 'picked', image: await encodeJpeg(file, options)}
        : {status: 'cancelled'};
    },
    async compressImage(image, options) {
      return encodeJpeg(await readImage(image), options);
    },
    async createUploadPart(image) {
      return new File([await readImage(image)], 'map.jpg', {
        type: 'image/jpeg',
      });
    },
  };
}
