import addressIndex from '@/assets/addressIndex.json';
import type {Services} from '@/services/Services';
import type {Transport} from '@/services/Transport';

import {createFakeAppLifecycle, type FakeAppLifecycle} from './appLifecycle';
import {createFakeConnectivity, type FakeConnectivity} from './connectivity';
import {createFakeCrashReporter, type FakeCrashReporter} from './crashReporter';
import {createFakeImagePicker, type FakeImagePicker} from './imagePicker';
import {createFakeLinks, type FakeLinks} from './links';
import {
  createFakeMapFileStorage,
  type FakeMapFileStorage,
} from './mapFileStorage';
import {FakeMapImageView, FakePinMapView} from './mapViews';
import {createFakeNetwork, type FakeNetwork} from './network';
import {
  createFakeSpeechRecognizer,
  type FakeSpeechRecognizer,
} from './speechRecognizer';
import {
  createFakeStorage,
  createFakeTokenStorage,
  type FakeStorage,
  type FakeTokenStorage,
} from './storage';
import {createFakeSystemUi, type FakeSystemUi} from './systemUi';
import {
  createFakeVoicePermissions,
  type FakeVoicePermissions,
} from './voicePermissions';

export const FAKE_API_URL = 'https://api.gatebook.test';

export interface FakeServices extends Services {
  preferenceStorage: FakeStorage;
  dataStorage: FakeStorage;
  tokenStorage: FakeTokenStorage;
  transport: FakeNetwork;
  connectivity: FakeConnectivity;
  appLifecycle: FakeAppLifecycle;
  systemUi: FakeSystemUi;
  links: FakeLinks;
  speechRecognizer: FakeSpeechRecognizer;
  voicePermissions: FakeVoicePermissions;
  imagePicker: FakeImagePicker;
  mapFileStorage: FakeMapFileStorage;
  crashReporter: FakeCrashReporter;
}

type Options = Partial<Services> & {transport: Transport};

/** An overridden service has the type of its override. */
type WithOverrides<T> = Omit<FakeServices, Exclude<keyof T, 'transport'>> &
  Omit<T, 'transport'>;

/**
 * One device. transport is wrapped in the device's own FakeNetwork. A second
 * runtime on the same services is a relaunch of the app.
 */
export function createFakeServices<T extends Options>({
  transport,
  ...overrides
}: T): WithOverrides<T> {
  const network = createFakeNetwork(transport);
  const services: FakeServices = {
    config: {apiUrl: FAKE_API_URL, appVersion: '1.0.0'},
    preferenceStorage: createFakeStorage(),
    dataStorage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
    transport: network,
    connectivity: createFakeConnectivity(network),
    appLifecycle: createFakeAppLifecycle(),
    systemUi: createFakeSystemUi(),
    links: createFakeLinks(),
    speechRecognizer: createFakeSpeechRecognizer(),
    voicePermissions: createFakeVoicePermissions(),
    imagePicker: createFakeImagePicker(),
    mapFileStorage: createFakeMapFileStorage(network),
    MapImageView: FakeMapImageView,
    PinMapView: FakePinMapView,
    crashReporter: createFakeCrashReporter(),
    createUuid: () => crypto.randomUUID(),
    loadAddressIndex: async () => addressIndex,
  };
  return {...services, ...overrides};
}
