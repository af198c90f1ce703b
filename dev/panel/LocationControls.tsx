import { offsetPoint, type LatLng } from '@okolo/map-core/geo';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { TOWN_CENTER } from '../../server/dev/seed/sampleTown';
import { useLocationStore } from '../../src/hooks/useUserLocation';
import type { PermissionStatus } from '../../src/platform';
import type { SimulatedDevice } from '../simulatedDevice';
import { fetchRegions } from './devApi';

const STEP_M = 100;
const DIRECTIONS = { '←': [-1, 0], '↑': [0, 1], '↓': [0, -1], '→': [1, 0] };

export function LocationControls({
  device,
  isServerReady,
}: {
  device: SimulatedDevice;
  isServerReady: boolean;
}): ReactElement {
  const { location, locationPermission, locationWatchers } = useStore(device);
  const coordinates = location
    ? `${location.lat.toFixed(5)}, ${location.lng.toFixed(5)}`
    : '';

  const [regions, setRegions] = useState<{ label: string; center: LatLng }[]>(
    [],
  );
  useEffect(() => {
    if (isServerReady) {
      fetchRegions().then(setRegions, () => setRegions([]));
    }
  }, [isServerReady]);

  function moveToCoordinates(text: string): void {
    const [lat, lng] = text
      .split(/[\s,]+/)
      .filter(Boolean)
      .map(Number);
    if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) {
      device.setState({ location: { lat, lng } });
    }
  }

  function changePermission(permission: PermissionStatus): void {
    device.setState({ locationPermission: permission });
    // A phone reads the permission again on its return from the system settings.
    useLocationStore.setState({ permission });
  }

  return (
    <section>
      <h2>Location</h2>
      <div className="controls">
        <input
          key={coordinates}
          aria-label="Latitude, longitude"
          defaultValue={coordinates}
          onKeyDown={event =>
            event.key === 'Enter' &&
            moveToCoordinates(event.currentTarget.value)
          }
        />
        {Object.entries(DIRECTIONS).map(([arrow, [east, north]]) => (
          <button
            key={arrow}
            onClick={() =>
              device.setState({
                location: offsetPoint(
                  location ?? TOWN_CENTER,
                  east * STEP_M,
                  north * STEP_M,
                ),
              })
            }
          >
            {arrow}
          </button>
        ))}
      </div>
      <div className="controls">
        <button onClick={() => device.setState({ location: TOWN_CENTER })}>
          Sample town
        </button>
        {regions.map(({ label, center }, index) => (
          <button
            key={index}
            onClick={() => device.setState({ location: center })}
          >
            {label}
          </button>
        ))}
        <button onClick={() => device.setState({ location: null })}>
          No signal
        </button>
        <select
          aria-label="Permission"
          value={locationPermission}
          onChange={event =>
            changePermission(event.target.value as PermissionStatus)
          }
        >
          <option value="granted">Permission granted</option>
          <option value="requestable">Not asked yet</option>
          <option value="blocked">Permission denied</option>
        </select>
      </div>
      <small>
        Watchers: {locationWatchers.length}
        {locationWatchers.some(watcher => watcher.continuesInBackground) &&
          ', in the background too'}
      </small>
    </section>
  );
}
