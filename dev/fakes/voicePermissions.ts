import type {VoicePermissions} from '@/services/speech';

export interface FakeVoicePermissions extends VoicePermissions {
  /** A request turns 'undetermined' into promptAnswer. */
  status: 'undetermined' | 'granted' | 'denied';
  promptAnswer: 'granted' | 'denied';
  openSettingsCount: number;
}

export function createFakeVoicePermissions(): FakeVoicePermissions {
  const permissions: FakeVoicePermissions = {
    status: 'undetermined',
    promptAnswer: 'granted',
    openSettingsCount: 0,
    check: async () => permissions.status === 'granted',
    request() {
      if (permissions.status === 'undetermined') {
        permissions.status = permissions.promptAnswer;
      }
      return permissions.check();
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
