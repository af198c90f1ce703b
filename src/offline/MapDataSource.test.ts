import { Coverage } from '@okolo/map-core/chunks';
import { LOCAL_FALLBACK_DELAY_MS, MapDataSource } from './MapDataSource';

const OUTAGE = new Error('network error');
const local = async () => 'local';
const respondAfter = (delayMs: number) => () =>
  new Promise<string>(resolve => setTimeout(() => resolve('remote'), delayMs));

function createSource({ isOffline = false, isInstalled = true } = {}) {
  const maps = {
    version: 1,
    database: { execute: async () => [] },
    coverage: new Coverage(isInstalled ? [[1, 1, 2, 2]] : []),
  };
  const checkServer = jest.fn();
  const source = new MapDataSource(
    async () => ({ read: operation => operation(maps) }),
    {
      isOffline: () => isOffline,
      checkServer,
      isOutage: error => error === OUTAGE,
      createOutageError: () => OUTAGE,
    },
  );
  return { source, checkServer };
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

test('prefers the server', async () => {
  const result = await createSource().source.load({
    remote: async () => 'remote',
    local,
  });

  expect(result).toEqual({ value: 'remote', isOffline: false });
});

test('sends no request while offline', async () => {
  const remote = jest.fn();

  const result = await createSource({ isOffline: true }).source.load({
    remote,
    local,
  });

  expect([result, remote.mock.calls]).toEqual([
    { value: 'local', isOffline: true },
    [],
  ]);
});

test('answers locally when the request fails with an outage', async () => {
  const result = await createSource().source.load({
    remote: () => Promise.reject(OUTAGE),
    local,
  });

  expect(result).toEqual({ value: 'local', isOffline: true });
});

test('answers locally after 2 s of silence, and checks the server', async () => {
  const { source, checkServer } = createSource();
  const result = source.load({ remote: respondAfter(15_000), local });

  await jest.advanceTimersByTimeAsync(LOCAL_FALLBACK_DELAY_MS);

  expect(await result).toEqual({ value: 'local', isOffline: true });
  expect(checkServer).toHaveBeenCalledTimes(1);
});

test('passes on a refusal by the server', async () => {
  const result = createSource().source.load({
    remote: () => Promise.reject(new Error('not found')),
    local,
  });

  await expect(result).rejects.toThrow('not found');
});

test('waits for a slow server when nothing is installed', async () => {
  const result = createSource({ isInstalled: false }).source.load({
    remote: respondAfter(5000),
    local,
  });

  await jest.advanceTimersByTimeAsync(5000);

  expect(await result).toEqual({ value: 'remote', isOffline: false });
});

test('waits for a slow server when the installed data is not enough', async () => {
  const result = createSource().source.load({
    remote: respondAfter(5000),
    local: () => Promise.reject(new Error('cells are missing')),
  });

  await jest.advanceTimersByTimeAsync(5000);

  expect(await result).toEqual({ value: 'remote', isOffline: false });
});

test('fails after 2 s when the server is known to be down and nothing is installed', async () => {
  const { source } = createSource({ isOffline: true, isInstalled: false });
  const result = source
    .load({ remote: respondAfter(15_000), local })
    .catch(error => error);

  await jest.advanceTimersByTimeAsync(LOCAL_FALLBACK_DELAY_MS);

  expect(await result).toBe(OUTAGE);
});
