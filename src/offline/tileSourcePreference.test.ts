import { useConnectivityStore } from '../api/connectivity';
import {
  startTileSourceTracking,
  SWITCH_TO_SERVER_DELAY_MS,
  useTileSourcePreference,
} from './tileSourcePreference';

/** Applies connection states that last the given times, and returns each change of the preference. */
function recordChanges(periods: [isConnected: boolean, durationMs: number][]) {
  jest.useFakeTimers();
  useConnectivityStore.setState({ isConnected: true, isServerReachable: true });
  const stopTracking = startTileSourceTracking();
  const changes: boolean[] = [];
  const unsubscribe = useTileSourcePreference.subscribe(
    (state, previousState) => {
      if (state.prefersLocalTiles !== previousState.prefersLocalTiles) {
        changes.push(state.prefersLocalTiles);
      }
    },
  );
  for (const [isConnected, durationMs] of periods) {
    useConnectivityStore.setState({ isConnected });
    jest.advanceTimersByTime(durationMs);
  }
  unsubscribe();
  stopTracking();
  jest.useRealTimers();
  return changes;
}

test('ignores a brief loss of the connection', () => {
  expect(
    recordChanges([
      [false, 1000],
      [true, 60_000],
    ]),
  ).toEqual([]);
});

test('changes once while the connection flaps', () => {
  const periods = Array.from({ length: 20 }, (_, index): [boolean, number] => [
    index % 2 === 1,
    4000,
  ]);

  expect(recordChanges(periods)).toEqual([true]);
});

test('returns to the server once the connection is stable', () => {
  expect(
    recordChanges([
      [false, 5000],
      [true, SWITCH_TO_SERVER_DELAY_MS],
    ]),
  ).toEqual([true, false]);
});
