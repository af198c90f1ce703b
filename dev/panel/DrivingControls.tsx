import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useTripStore } from '../../src/guidance/tripStores';
import type { SimulatedDevice } from '../simulatedDevice';
import { tripDevice } from '../standIns/trip';
import { TripDriver } from '../standIns/trip/TripDriver';
import { moveServerClock } from './devApi';

const DEFAULT_SPEEDS_KMH = { car: 45, motorbike: 45, bicycle: 16, foot: 5 };
const TIME_SCALES = [1, 5, 20];
const NOISE_ERROR_M = 10;

/** A receiver reports once a second, also while it stands. */
function useStationaryFixes(device: SimulatedDevice, isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const timer = setInterval(
      () =>
        device.setState(({ location }) => ({
          location: location && { ...location, speedMps: 0 },
        })),
      1000,
    );
    return () => clearInterval(timer);
  }, [device, isEnabled]);
}

export function DrivingControls({
  device,
}: {
  device: SimulatedDevice;
}): ReactElement {
  const mode = useTripStore(state => state.trip?.plan.mode);
  const { notice, isScreenAwake } = useStore(tripDevice);
  const [driver] = useState(() => new TripDriver(device));
  const [isDriving, setIsDriving] = useState(false);
  const [speedsKmh, setSpeedsKmh] = useState(DEFAULT_SPEEDS_KMH);
  const [timeScale, setTimeScale] = useState(5);
  const [hasNoise, setHasNoise] = useState(false);
  const speedKmh = mode ? speedsKmh[mode] : 0;

  useStationaryFixes(device, mode !== undefined && !isDriving);
  useEffect(() => {
    if (!mode || !isDriving) {
      setIsDriving(false);
      return undefined;
    }
    // Both clocks skip the time that the scale saves, or the server would see an impossible speed.
    let { clockOffsetMs } = device.getState();
    const timer = setInterval(() => {
      clockOffsetMs += 1000 - 1000 / timeScale;
      device.setState({ clockOffsetMs });
      void moveServerClock(clockOffsetMs);
      driver.advance(speedKmh / 3.6, hasNoise ? NOISE_ERROR_M : 0);
    }, 1000 / timeScale);
    return () => clearInterval(timer);
  }, [device, driver, mode, isDriving, speedKmh, timeScale, hasNoise]);

  return (
    <section>
      <h2>Driving</h2>
      {!mode && <small>Start a route to drive along it.</small>}
      {mode && (
        <>
          <div className="controls">
            <button onClick={() => setIsDriving(!isDriving)}>
              {isDriving ? 'Pause' : 'Drive'}
            </button>
            <button
              disabled={!isDriving}
              onClick={() => driver.takeWrongTurn()}
            >
              Wrong turn
            </button>
            <select
              aria-label="Time scale"
              value={timeScale}
              onChange={event => setTimeScale(Number(event.target.value))}
            >
              {TIME_SCALES.map(scale => (
                <option key={scale} value={scale}>
                  Time ×{scale}
                </option>
              ))}
            </select>
            <label>
              <input
                type="checkbox"
                checked={hasNoise}
                onChange={() => setHasNoise(!hasNoise)}
              />{' '}
              {NOISE_ERROR_M} m noise
            </label>
          </div>
          <label className="controls">
            <input
              type="range"
              min={3}
              max={130}
              value={speedKmh}
              onChange={event =>
                setSpeedsKmh({
                  ...speedsKmh,
                  [mode]: Number(event.target.value),
                })
              }
            />
            {speedKmh} km/h
          </label>
          <small>
            {isScreenAwake && 'The screen is kept awake. '}
            {notice && `Notification: ${notice.title}`}
          </small>
        </>
      )}
    </section>
  );
}
