import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';

import type {DeviceSettings} from '../deviceSettings';
import type {PreviewDevice} from '../previewDevice';

const LINK_POLL_INTERVAL_MS = 500;

export function DeviceControls({
  device,
}: {
  device: PreviewDevice;
}): ReactElement {
  const {appLifecycle, links} = device.services;
  const settings = device.getSettings();
  const [lastOpenedUrl, setLastOpenedUrl] = useState<string>();

  useEffect(() => {
    const timer = setInterval(
      () => setLastOpenedUrl(links.openedUrls.at(-1)),
      LINK_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [links]);

  function bindSetting(name: keyof DeviceSettings): {
    defaultValue: string;
    onChange(event: {target: {value: string}}): void;
  } {
    return {
      defaultValue: settings[name],
      onChange: event => device.updateSettings({[name]: event.target.value}),
    };
  }

  return (
    <>
      <label>
        Network
        <select {...bindSetting('network')}>
          <option value="online">Online</option>
          <option value="offline">Airplane mode</option>
          <option value="timeout">Requests time out</option>
          <option value="delayedResponse">Slow responses</option>
          <option value="lostResponse">Responses are lost</option>
          <option value="serverError">Server error</option>
          <option value="htmlReply">Captive portal</option>
        </select>
      </label>
      <label>
        Microphone permission
        <select {...bindSetting('voicePermission')}>
          <option value="undetermined">Not asked yet</option>
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <label>
        What the microphone hears
        <input type="text" {...bindSetting('transcript')} />
      </label>
      <label>
        <input
          type="checkbox"
          onChange={event => appLifecycle.setForeground(!event.target.checked)}
        />
        App is in the background
      </label>
      {lastOpenedUrl && (
        <p>
          Last opened link
          <br />
          <code>{lastOpenedUrl}</code>
        </p>
      )}
    </>
  );
}
