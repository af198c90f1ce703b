// The preview's entry point: the phone app with browser stand-ins, and the dev panel beside it.
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { DevPanel } from './panel/DevPanel';
import {
  createSimulatedDevice,
  type DeviceSettings,
  type SimulatedDevice,
} from './simulatedDevice';
import { createStandIns } from './standIns';
import { blockRequestsInAirplaneMode } from './standIns/core/simulatedNetwork';

declare global {
  interface Window {
    /** The end-to-end tests' handle on the phone. */
    simulatedDevice: SimulatedDevice;
  }
}

const SETTINGS_KEY = 'simulatedDevice';
const apiUrl: string = import.meta.env.API_URL;

const device = createSimulatedDevice(
  JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'),
);
device.subscribe(({ events, locationWatchers, incomingLink, ...settings }) =>
  localStorage.setItem(
    SETTINGS_KEY,
    JSON.stringify(settings satisfies DeviceSettings),
  ),
);
window.simulatedDevice = device;
blockRequestsInAirplaneMode(device, apiUrl);

const adapters = createStandIns(device, apiUrl);
createRoot(document.getElementById('root')!).render(
  <App adapters={adapters} />,
);

// The phone is an iframe, so that the app's window is the phone's screen. The panel renders into the parent page.
const panelContainer = window.parent.document.getElementById('panel');
if (panelContainer) {
  const panelRoot = document.createElement('div');
  panelContainer.replaceChildren(panelRoot);
  createRoot(panelRoot).render(
    <DevPanel device={device} adapters={adapters} />,
  );
}
