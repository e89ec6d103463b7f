import './workbench.css';

import {useState} from 'react';
import type {ReactElement} from 'react';

import {EMPTY_STORE, SAMPLE_STORE} from '../../sampleStore/stores';
import {DeviceFrame} from './DeviceFrame';

/** The page on a wide window: one or two phones, each beside its controls. */
export function Workbench(): ReactElement {
  const [hasSecondDevice, setHasSecondDevice] = useState(false);
  return (
    <main className="workbench">
      <DeviceFrame deviceName="1">
        <section className="workbench-panel">
          <h2>Test logins</h2>
          {[SAMPLE_STORE, EMPTY_STORE].map(store => (
            <p key={store.name}>
              {store.name}
              <br />
              Access code <code>{store.accessCode}</code>
              <br />
              Manager code <code>{store.managerCode}</code>
            </p>
          ))}
          <label>
            <input
              type="checkbox"
              checked={hasSecondDevice}
              onChange={event => setHasSecondDevice(event.target.checked)}
            />
            Second device
          </label>
        </section>
      </DeviceFrame>
      {hasSecondDevice && <DeviceFrame deviceName="2" />}
    </main>
  );
}
