import type {ComponentType} from 'react';

import type {AddressIndexData} from './AddressIndexData';
import type {AppLifecycle, Connectivity, Links, SystemUi} from './device';
import type {ImagePicker} from './ImagePicker';
import type {MapFileStorage, MapImageViewProps} from './maps';
import type {PinMapViewProps} from './PinMapView';
import type {SpeechRecognizer, VoicePermissions} from './speech';
import type {KeyValueStorage, TokenStorage} from './storage';
import type {Transport} from './Transport';

export interface AppConfig {
  /** Absolute base URL of the API, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

export interface CrashReporter {
  /** Best effort; never throws. */
  recordError(error: Error): void;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  config: AppConfig;
  /** Survives sign out: preferences and unlock attempts. */
  preferenceStorage: KeyValueStorage;
  /** Store data: session, cache and pending edits. */
  dataStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  transport: Transport;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  systemUi: SystemUi;
  links: Links;
  speechRecognizer: SpeechRecognizer;
  voicePermissions: VoicePermissions;
  imagePicker: ImagePicker;
  mapFileStorage: MapFileStorage;
  MapImageView: ComponentType<MapImageViewProps>;
  /** Null when the build has no Mapbox token. */
  PinMapView: ComponentType<PinMapViewProps> | null;
  crashReporter: CrashReporter;
  createUuid(): string;
  loadAddressIndex(): Promise<AddressIndexData>;
}
