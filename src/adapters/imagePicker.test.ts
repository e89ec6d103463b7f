import {moveFile} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {openCropper} from 'react-native-image-crop-picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';

import {createImagePicker} from './imagePicker';

jest.mock('./imageCompressor', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('react-native-image-crop-picker', () => ({openCropper: jest.fn()}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const OPTIONS = {maxSidePx: 2000, quality: 0.8};
const PHOTO = {assets: [{uri: 'file:///a.heic', width: 4000, height: 3000}]};
const CROP = {width: 1800, height: 1200, size: 900_000};
const IMAGE = {
  uri: 'file:///caches/map-crops/crop.jpg',
  width: 1800,
  height: 1200,
  byteCount: 900_000,
};

const {pickImage, createUploadPart} = createImagePicker();

beforeEach(() => {
  jest.clearAllMocks();
  launchCamera.mockResolvedValue(PHOTO);
  launchImageLibrary.mockResolvedValue(PHOTO);
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    openCropper.mockResolvedValue({...CROP, path: '/crop.jpg'});
  });

  afterEach(() => jest.useRealTimers());

  it('returns the cropped file as a URI', async () => {
    expect(await pickImage('camera', OPTIONS)).toEqual({
      status: 'picked',
      image: IMAGE,
    });
  });

  it('bounds the crop by the scaled source size', async () => {
    await pickImage('camera', OPTIONS);

    expect(openCropper.mock.lastCall[0]).toMatchObject({
      width: 2000,
      height: 1500,
    });
  });

  it('opens the cropper after the gallery has been dismissed', async () => {
    jest.useFakeTimers();
    pickImage('gallery', OPTIONS);

    await jest.advanceTimersByTimeAsync(599);
    expect(openCropper).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(openCropper).toHaveBeenCalled();
  });

  it.each([
    ['blocked', 'permissionDenied'],
    ['unavailable', 'cameraUnavailable'],
  ])('maps a camera that is %s to %s', async (permissionStatus, status) => {
    request.mockResolvedValueOnce(permissionStatus);

    expect(await pickImage('camera', OPTIONS)).toEqual({status});
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    openCropper.mockResolvedValue({
      ...CROP,
      path: 'file:///external/Pictures/crop.jpg',
    });
  });

  it('opens the camera without a permission prompt', async () => {
    expect(await pickImage('camera', OPTIONS)).toEqual({
      status: 'picked',
      image: IMAGE,
    });
    expect(request).not.toHaveBeenCalled();
  });

  it('moves the crop out of external storage', async () => {
    await pickImage('gallery', OPTIONS);

    expect(moveFile).toHaveBeenCalledWith(
      'file:///external/Pictures/crop.jpg',
      '/caches/map-crops/crop.jpg',
    );
  });

  it('limits a free-form crop without fixing its size', async () => {
    await pickImage('gallery', OPTIONS);

    expect(openCropper).toHaveBeenCalledWith({
      path: 'file:///a.heic',
      mediaType: 'photo',
      freeStyleCropEnabled: true,
      cropperToolbarTitle: 'Crop the map',
      compressImageMaxWidth: 2000,
      compressImageMaxHeight: 2000,
      compressImageQuality: 0.8,
    });
  });

  it.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'permissionDenied'],
    [{errorCode: 'camera_unavailable'}, 'cameraUnavailable'],
  ])('maps the picker response %j to %s', async (response, status) => {
    launchCamera.mockResolvedValue(response);

    expect(await pickImage('camera', OPTIONS)).toEqual({status});
  });

  it.each([
    ['E_PICKER_CANCELLED', 'cancelled'],
    ['E_NO_LIBRARY_PERMISSION', 'permissionDenied'],
  ])('maps the cropper error %s to %s', async (code, status) => {
    openCropper.mockRejectedValue(Object.assign(new Error(code), {code}));

    expect(await pickImage('gallery', OPTIONS)).toEqual({status});
  });

  it('rejects on any other picker error', async () => {
    launchImageLibrary.mockResolvedValue({
      errorCode: 'others',
      errorMessage: 'Unsupported file type',
    });

    await expect(pickImage('gallery', OPTIONS)).rejects.toThrow('Unsupported');
  });

  it('rejects on any other cropper error', async () => {
    openCropper.mockRejectedValue(new Error('Cannot find image data'));

    await expect(pickImage('gallery', OPTIONS)).rejects.toThrow('Cannot find');
  });
});

it('creates a JPEG upload part from the URI', async () => {
  expect(await createUploadPart(IMAGE)).toEqual({
    uri: IMAGE.uri,
    name: 'map.jpg',
    type: 'image/jpeg',
  });
});
