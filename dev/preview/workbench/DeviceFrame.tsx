import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';

import type {PreviewDevice} from '../previewDevice';
import {DeviceControls} from './DeviceControls';

interface DeviceFrameProps {
  deviceName: string;
  /** Shown under the controls. */
  children?: ReactNode;
}

export function DeviceFrame({
  deviceName,
  children,
}: DeviceFrameProps): ReactElement {
  const [device, setDevice] = useState<PreviewDevice>();
  const [launchCount, setLaunchCount] = useState(0);

  function restartApp(): void {
    setDevice(undefined);
    setLaunchCount(launchCount + 1);
  }

  return (
    <div className="workbench-device">
      <iframe
        key={launchCount}
        title={`Device ${deviceName}`}
        src={`/?device=${deviceName}&insets=47,34`}
        onLoad={event =>
          setDevice(event.currentTarget.contentWindow?.previewDevice)
        }
      />
      <div className="workbench-sidebar">
        <section className="workbench-panel">
          <h2>Device {deviceName}</h2>
          {device && <DeviceControls device={device} />}
          <button onClick={restartApp}>Restart the app</button>
        </section>
        {children}
      </div>
    </div>
  );
}
