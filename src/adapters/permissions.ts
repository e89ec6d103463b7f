import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

import type {VoicePermissions} from '@/services/speech';

import type {NativeAppLifecycle} from './appLifecycle';

/** Sequential, so that no prompt follows a refused one. */
async function areVoicePermissionsGranted(
  getStatus: (permission: Permission) => Promise<PermissionStatus>,
): Promise<boolean> {
  const permissions =
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
      : [PERMISSIONS.ANDROID.RECORD_AUDIO];
  for (const permission of permissions) {
    if ((await getStatus(permission)) !== RESULTS.GRANTED) {
      return false;
    }
  }
  return true;
}

export function createVoicePermissions(
  appLifecycle: NativeAppLifecycle,
): VoicePermissions {
  return {
    check: () => areVoicePermissionsGranted(check),
    request: () =>
      appLifecycle.runWithSystemDialog(() =>
        areVoicePermissionsGranted(request),
      ),
    openSettings: () => openSettings('application'),
  };
}

/** Android delegates to the camera app and needs no permission. */
export async function requestCameraPermission(): Promise<PermissionStatus> {
  return Platform.OS === 'ios'
    ? request(PERMISSIONS.IOS.CAMERA)
    : RESULTS.GRANTED;
}
