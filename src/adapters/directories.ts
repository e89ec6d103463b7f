import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';

export const MAP_DIRECTORY = `${DocumentDirectoryPath}/maps`;
/** Holds transfers in progress, so that MAP_DIRECTORY has complete files only. */
export const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/map-downloads`;
/** Holds the cropper's output, which is needed only until it is uploaded. */
export const CROP_DIRECTORY = `${CachesDirectoryPath}/map-crops`;
