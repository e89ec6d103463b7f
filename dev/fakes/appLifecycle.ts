import type {AppLifecycle} from '@/services/device';

import {createObservableValue} from './observableValue';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const {getValue, setValue, subscribe} = createObservableValue(true);
  return {isForeground: getValue, setForeground: setValue, subscribe};
}
