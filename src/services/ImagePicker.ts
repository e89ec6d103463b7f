export type ImageSource = 'gallery' | 'camera';

/** A JPEG file on the device. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
  byteCount: number;
}

export interface ImageEncodingOptions {
  maxSidePx: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

export type ImagePickResult =
  | {status: 'picked'; image: LocalImage}
  | {status: 'cancelled'}
  | {status: 'permissionDenied'}
  | {status: 'cameraUnavailable'};

/** The file part that the platform's FormData accepts. */
export type UploadPart = Blob | {uri: string; name: string; type: string};

export interface ImagePicker {
  /** Opens the gallery or camera, then a free-form cropper. Rejects on any other failure. */
  pickImage(
    source: ImageSource,
    options: ImageEncodingOptions,
  ): Promise<ImagePickResult>;
  compressImage(
    image: LocalImage,
    options: ImageEncodingOptions,
  ): Promise<LocalImage>;
  createUploadPart(image: LocalImage): Promise<UploadPart>;
}
