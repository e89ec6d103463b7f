import type {Connectivity} from '@/services/device';

import type {FakeNetwork} from './network';
import {createObservableValue} from './observableValue';

export interface FakeConnectivity extends Connectivity {
  /** Airplane mode: cuts or restores the network, and reports it. */
  setConnected(isConnected: boolean): void;
  /** Changes only the report, as when NetInfo is wrong. */
  reportConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(network: FakeNetwork): FakeConnectivity {
  const report = createObservableValue(true);
  return {
    subscribe(listener) {
      listener(report.getValue());
      return report.subscribe(listener);
    },
    setConnected(isConnected) {
      network.setFault(isConnected ? null : 'offline');
      report.setValue(isConnected);
    },
    reportConnected: report.setValue,
  };
}
