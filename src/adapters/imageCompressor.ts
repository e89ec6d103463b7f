import {stat} from '@dr.pogodin/react-native-fs';
import {Image} from 'react-native-compressor';

import type {ImageEncodingOptions, LocalImage} from '@/services/ImagePicker';

import {limitImageSize} from './imageSize';

export async function compressImage(
  image: LocalImage,
  {maxSidePx, quality}: ImageEncodingOptions,
): Promise<LocalImage> {
  // The manual method also scales up to maxWidth or maxHeight, so it gets the exact size.
  const {width, height} = limitImageSize(image, maxSidePx);
  const uri = await Image.compress(image.uri, {
    compressionMethod: 'manual',
    output: 'jpg',
    maxWidth: width,
    maxHeight: height,
    quality,
  });
  const {size} = await stat(uri);
  // The library returns the source file when its output is not smaller.
  return size === image.byteCount
    ? image
    : {uri, width, height, byteCount: size};
}
