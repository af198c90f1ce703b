import type { NetworkMonitor } from '../../../src/platform';
import type { SimulatedDevice } from '../../simulatedDevice';

export function createSimulatedNetworkMonitor(
  device: SimulatedDevice,
): NetworkMonitor {
  return {
    subscribe(listener) {
      function deliverState(): void {
        const { isAirplaneMode, isWifi } = device.getState();
        listener({
          isConnected: !isAirplaneMode,
          isWifi: isWifi && !isAirplaneMode,
        });
      }
      deliverState();
      return device.subscribe(
        (state, previous) =>
          (state.isAirplaneMode !== previous.isAirplaneMode ||
            state.isWifi !== previous.isWifi) &&
          deliverState(),
      );
    },
  };
}

/** Makes the page's requests to `apiUrl` fail while the device is in airplane mode. The panel's /dev requests pass. */
export function blockRequestsInAirplaneMode(
  device: SimulatedDevice,
  apiUrl: string,
): void {
  // The browser fails a request for an unknown blob URL as a network error, without sending anything.
  const failingUrl = `blob:${location.origin}/airplane-mode`;
  const isBlocked = (url: string): boolean =>
    device.getState().isAirplaneMode &&
    url.startsWith(apiUrl) &&
    !url.startsWith(`${apiUrl}/dev/`);

  const sendRequest = window.fetch;
  window.fetch = (input, init) =>
    sendRequest(
      isBlocked(input instanceof Request ? input.url : String(input))
        ? failingUrl
        : input,
      init,
    );

  const openRequest = XMLHttpRequest.prototype.open;
  XMLHttpRequest.prototype.open = function openUnlessBlocked(
    method: string,
    url: string | URL,
  ) {
    openRequest.call(
      this,
      method,
      isBlocked(String(url)) ? failingUrl : String(url),
      true,
    );
  };
}
