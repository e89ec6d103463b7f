import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '@/services/storage';

/** instanceId names the file on the device, so it must not change between releases. */
export function createKeyValueStorage(instanceId: string): KeyValueStorage {
  const mmkv = createMMKV({id: instanceId});
  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => {
      mmkv.remove(key);
    },
  };
}
