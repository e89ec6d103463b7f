import type {KeyValueStorage} from '@/services/storage';

import type {Fault} from '../fakes/network';
import type {FakeVoicePermissions} from '../fakes/voicePermissions';

/** The state of the simulated phone. It survives a reload, which is a restart of the app. */
export interface DeviceSettings {
  /** 'offline' is airplane mode. With another fault, the phone still reports a connection. */
  network: 'online' | Fault;
  voicePermission: FakeVoicePermissions['status'];
  /** What the microphone hears each time that it opens. Blank is silence. */
  transcript: string;
}

const STORAGE_KEY = 'settings';

const DEFAULT_SETTINGS: DeviceSettings = {
  network: 'online',
  voicePermission: 'undetermined',
  transcript: 'twelve fifty north sample road',
};

export function readDeviceSettings(storage: KeyValueStorage): DeviceSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(storage.getItem(STORAGE_KEY) ?? '{}'),
  };
}

export function writeDeviceSettings(
  storage: KeyValueStorage,
  settings: DeviceSettings,
): void {
  storage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
