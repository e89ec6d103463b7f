import {createTransport} from '@/adapters/transport';
import type {Services} from '@/services/Services';

import {version} from '../../../package.json';
import {createFakeServices} from '../../fakes';
import type {FakeServices} from '../../fakes';
import {createBrowserImagePicker} from './browserImagePicker';
import {createBrowserMapFileStorage} from './browserMapFileStorage';
import {BrowserMapImageView} from './BrowserMapImageView';
import {
  createBrowserStorage,
  createBrowserTokenStorage,
} from './browserStorage';
import {DrawnPinMapView} from './DrawnPinMapView';
import {createScriptedSpeechRecognizer} from './scriptedSpeechRecognizer';

export type PreviewServices = Services &
  Pick<
    FakeServices,
    | 'appLifecycle'
    | 'connectivity'
    | 'crashReporter'
    | 'links'
    | 'speechRecognizer'
    | 'transport'
    | 'voicePermissions'
  >;

const NAVIGATION_APP_SCHEMES = ['comgooglemaps', 'waze'];

/** The shared fakes, with browser storage and views, on the real server. */
export function createPreviewServices(
  deviceName: string,
  getTranscript: () => string,
): PreviewServices {
  const services = createFakeServices({
    transport: createTransport(),
    config: {apiUrl: `${location.origin}/api`, appVersion: version},
    preferenceStorage: createBrowserStorage(`${deviceName}/preferences`),
    dataStorage: createBrowserStorage(`${deviceName}/data`),
    tokenStorage: createBrowserTokenStorage(`${deviceName}/keychain`),
    speechRecognizer: createScriptedSpeechRecognizer(getTranscript),
    imagePicker: createBrowserImagePicker(),
    MapImageView: BrowserMapImageView,
    PinMapView: DrawnPinMapView,
    loadAddressIndex: async () =>
      (await import('../../sampleStore/addressIndex.json')).default,
  });
  NAVIGATION_APP_SCHEMES.forEach(scheme =>
    services.links.installedSchemes.add(scheme),
  );

  // services.transport applies the network faults, so they affect downloads too.
  const mapFileStorage = createBrowserMapFileStorage(
    `${deviceName}/maps`,
    services.transport,
  );
  return {...services, mapFileStorage};
}
