// Shows the app at phone size, with the test login and the device's switches beside it.
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import accounts from '../accounts.json';
import type { FakeDevice } from '../fakes/fakeDevice';
import { FAKE_POSITIONS, type FakeLocationState } from '../fakes/fakeLocation';
import { readDeviceSwitches, writeDeviceSwitches } from './deviceSwitches';

const APP_URL = `/app.html${location.search}`;
const MIN_PANEL_WINDOW_WIDTH = 760;
const LOG_POLL_INTERVAL_MS = 500;

const LOCATIONS: Record<string, Partial<FakeLocationState>> = {
  'Not asked yet': { permission: 'requestable', position: FAKE_POSITIONS.lysekil },
  Lysekil: { permission: 'granted', position: FAKE_POSITIONS.lysekil },
  Stockholm: { permission: 'granted', position: FAKE_POSITIONS.stockholm },
  Amsterdam: { permission: 'granted', position: FAKE_POSITIONS.amsterdam },
  'No signal': { permission: 'granted', position: null },
  Blocked: { permission: 'blocked' },
};

function Preview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [switches] = useState(readDeviceSwitches);
  const [log, setLog] = useState<FakeDevice['log']>();
  const openedUrl = log?.openedUrls.at(-1);
  const sharedContent = log?.sharedFiles.at(-1)?.fileName ?? log?.sharedTexts.at(-1);

  useEffect(() => {
    const timer = setInterval(() => {
      const device = frameRef.current?.contentWindow?.fakeDevice;
      setLog(device && { ...device.log });
    }, LOG_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function setOnline(isOnline: boolean): void {
    writeDeviceSwitches({ isOnline });
    frameRef.current?.contentWindow?.fakeDevice.setOnline(isOnline);
  }

  function setLocation(name: string): void {
    writeDeviceSwitches({ location: LOCATIONS[name] });

    const device = frameRef.current?.contentWindow?.fakeDevice;
    if (device) {
      // The app reads the location again when it returns to the foreground.
      device.setForeground(false);
      Object.assign(device.location.state, LOCATIONS[name]);
      setTimeout(() => device.setForeground(true));
    }
  }

  return (
    <>
      <iframe ref={frameRef} src={APP_URL} title="Smultron" />
      <aside>
        <h1>Smultron preview</h1>
        <p>
          Test login <code>{accounts[0]?.email}</code> <code>{accounts[0]?.password}</code>
        </p>
        <a href={import.meta.env.SMULTRON_MAILBOX_URL} target="_blank" rel="noreferrer">
          Open the mailbox
        </a>
        <label>
          <input
            type="checkbox"
            defaultChecked={switches.isOnline === false}
            onChange={(event) => setOnline(!event.target.checked)}
          />{' '}
          Airplane mode
        </label>
        <label>
          Location{' '}
          <select
            defaultValue={Object.keys(LOCATIONS).find(
              (name) => JSON.stringify(LOCATIONS[name]) === JSON.stringify(switches.location),
            )}
            onChange={(event) => setLocation(event.target.value)}
          >
            {Object.keys(LOCATIONS).map((name) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        {openedUrl && (
          <a href={openedUrl} target="_blank" rel="noreferrer">
            <output>Opened: {openedUrl}</output>
          </a>
        )}
        {sharedContent && <output>Shared: {sharedContent}</output>}
      </aside>
    </>
  );
}

const rootElement = document.getElementById('root');
if (rootElement && innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  createRoot(rootElement).render(<Preview />);
  history.replaceState(null, '', '/');
} else {
  location.replace(APP_URL);
}
