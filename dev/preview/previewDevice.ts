import {readDeviceSettings, writeDeviceSettings} from './deviceSettings';
import type {DeviceSettings} from './deviceSettings';
import {createBrowserStorage} from './services/browserStorage';
import {createPreviewServices} from './services/previewServices';
import type {PreviewServices} from './services/previewServices';

/** One simulated phone. The control panel and Playwright drive it as window.previewDevice. */
export interface PreviewDevice {
  services: PreviewServices;
  getSettings(): DeviceSettings;
  updateSettings(changes: Partial<DeviceSettings>): void;
}

declare global {
  interface Window {
    previewDevice: PreviewDevice;
  }
}

function applySettings(
  services: PreviewServices,
  {network, voicePermission}: Partial<DeviceSettings>,
): void {
  if (network !== undefined) {
    services.transport.setFault(network === 'online' ? null : network);
    services.connectivity.reportConnected(network !== 'offline');
  }
  if (voicePermission !== undefined) {
    services.voicePermissions.status = voicePermission;
  }
}

/** Devices with different names share no storage. */
export function createPreviewDevice(deviceName: string): PreviewDevice {
  const storage = createBrowserStorage(deviceName);
  const getSettings = (): DeviceSettings => readDeviceSettings(storage);
  const services = createPreviewServices(
    deviceName,
    () => getSettings().transcript,
  );
  applySettings(services, getSettings());

  return {
    services,
    getSettings,
    updateSettings(changes) {
      writeDeviceSettings(storage, {...getSettings(), ...changes});
      applySettings(services, changes);
    },
  };
}
