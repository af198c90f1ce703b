import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { beginSession } from '../../src/auth/session';
import type { PlatformAdapters } from '../../src/platform';
import type { SimulatedDevice } from '../simulatedDevice';
import { createTestSession, fetchDevState, type DevState } from './devApi';
import { DeviceControls } from './DeviceControls';
import { DrivingControls } from './DrivingControls';
import { LocationControls } from './LocationControls';

const POLL_INTERVAL_MS = 1000;

/** Null while the server is unreachable. */
function useDevState(): DevState | null {
  const [state, setState] = useState<DevState | null>(null);
  useEffect(() => {
    const interval = setInterval(
      () => fetchDevState().then(setState, () => setState(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, []);
  return state;
}

export function DevPanel({
  device,
  adapters,
}: {
  device: SimulatedDevice;
  adapters: PlatformAdapters;
}): ReactElement {
  const devState = useDevState();
  const events = useStore(device, state => state.events);

  async function signInAs(username: string): Promise<void> {
    const { token, account } = await createTestSession(username);
    await beginSession(adapters, token, account);
  }

  return (
    <>
      <section>
        <h2>Test logins</h2>
        {!devState && <small>Waiting for the server…</small>}
        <div className="controls">
          {devState?.testLogins.map(({ username, role, address }) => (
            <button
              key={username}
              title={address}
              onClick={() => signInAs(username)}
            >
              {username} <small>{role}</small>
            </button>
          ))}
        </div>
        <small>Or sign in with any address. Its code appears here.</small>
        <ul>
          {devState?.messages.map(({ to, text, code }, index) => (
            <li key={index}>
              <b>{code ?? text}</b> <small>to {to}</small>
            </li>
          ))}
        </ul>
      </section>
      <LocationControls device={device} isServerReady={devState !== null} />
      <DrivingControls device={device} />
      <DeviceControls
        device={device}
        serverClockOffsetMs={devState?.clockOffsetMs}
      />
      <section>
        <h2>Speech, notifications and sharing</h2>
        <ul>
          {[...events].reverse().map(({ kind, text, url }, index) => (
            <li key={events.length - index}>
              <small>{kind}</small> {text}{' '}
              {url && (
                <button
                  onClick={() => device.setState({ incomingLink: { url } })}
                >
                  Open
                </button>
              )}
            </li>
          ))}
        </ul>
      </section>
    </>
  );
}
