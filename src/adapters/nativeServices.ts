import type {Services} from '@/services/Services';

import {readAppConfig, readMapboxToken} from './appConfig';
import {createAppLifecycle} from './appLifecycle';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {createImagePicker} from './imagePicker';
import {createKeyValueStorage} from './keyValueStorage';
import {createLinks} from './links';
import {createMapFileStorage} from './mapFileStorage';
import {MapImageView} from './MapImageView';
import {createVoicePermissions} from './permissions';
import {createPinMapView} from './pinMapView';
import {createSpeechRecognizer} from './speechRecognizer';
import {createSystemUi} from './systemUi';
import {createTokenStorage} from './tokenStorage';
import {createTransport} from './transport';
import {createUuid} from './uuid';

export function createNativeServices(): Services {
  // First, so that a failure in another adapter is reported.
  const crashReporter = createCrashReporter();
  const preferenceStorage = createKeyValueStorage('preferences');
  const appLifecycle = createAppLifecycle();
  const mapboxToken = readMapboxToken();

  return {
    config: readAppConfig(),
    preferenceStorage,
    dataStorage: createKeyValueStorage('data'),
    tokenStorage: createTokenStorage(preferenceStorage),
    transport: createTransport(),
    connectivity: createConnectivity(),
    appLifecycle,
    systemUi: createSystemUi(),
    links: createLinks(),
    speechRecognizer: createSpeechRecognizer(),
    voicePermissions: createVoicePermissions(appLifecycle),
    imagePicker: createImagePicker(),
    mapFileStorage: createMapFileStorage(),
    MapImageView,
    PinMapView: mapboxToken === null ? null : createPinMapView(mapboxToken),
    crashReporter,
    createUuid,
    // Metro evaluates a module on its first require, so launch does not pay for the index.
    loadAddressIndex: async () => require('@/assets/addressIndex.json'),
  };
}
