import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { getDeviceTime, type SimulatedDevice } from '../simulatedDevice';
import { setServerClockOffset } from './devApi';

const CLOCK_STEPS_MS = {
  '+15 min': 900_000,
  '+1 h': 3_600_000,
  '+1 day': 86_400_000,
};

interface DeviceControlsProps {
  device: SimulatedDevice;
  serverClockOffsetMs?: number;
}

export function DeviceControls({
  device,
  serverClockOffsetMs,
}: DeviceControlsProps): ReactElement {
  const { isAirplaneMode, isWifi, clockOffsetMs } = useStore(device);

  // The phone follows the server's clock, which a restart of the server resets.
  useEffect(() => {
    if (serverClockOffsetMs !== undefined) {
      device.setState({ clockOffsetMs: serverClockOffsetMs });
    }
  }, [device, serverClockOffsetMs]);

  return (
    <section>
      <h2>Phone</h2>
      <div className="controls">
        <label>
          <input
            type="checkbox"
            checked={isAirplaneMode}
            onChange={() =>
              device.setState({ isAirplaneMode: !isAirplaneMode })
            }
          />{' '}
          Airplane mode
        </label>
        <label>
          <input
            type="checkbox"
            checked={isWifi}
            onChange={() => device.setState({ isWifi: !isWifi })}
          />{' '}
          Wi-Fi
        </label>
        <button onClick={() => location.reload()}>Restart app</button>
      </div>
      <div className="controls">
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <button
            key={label}
            onClick={() => setServerClockOffset(clockOffsetMs + stepMs)}
          >
            {label}
          </button>
        ))}
        <button onClick={() => setServerClockOffset(0)}>Real time</button>
      </div>
      <small>{new Date(getDeviceTime(device)).toLocaleString()}</small>
      <input
        aria-label="Deep link"
        placeholder="Open a link: okolo://settings"
        onKeyDown={event =>
          event.key === 'Enter' &&
          device.setState({ incomingLink: { url: event.currentTarget.value } })
        }
      />
    </section>
  );
}
