import fc from 'fast-check';
import { FakeChunkServer } from '../test/FakeChunkServer';
import { injectFault, type FaultKind } from '../test/faultInjection';
import {
  createArea,
  createDisk,
  readMapFiles,
  startDevice,
  waitUntil,
  type Device,
  type Disk,
} from '../test/testDevice';

const FIRST_VERSION = {
  'overview-0-0-0': { files: { '0-0-0.pbf': 'world' } },
  'base-12-0-0': {
    files: { '12-0-0.pbf': 'west 1', '13-0-0.pbf': 'demolished' },
  },
  'base-12-1-0': { files: { '12-1-0.pbf': 'east' }, cafes: { a: 'Apricot' } },
  'places-13-0-0': { cafes: { b: 'Baker', c: 'Closed' } },
};
const SECOND_VERSION = {
  'base-12-0-0': { files: { '12-0-0.pbf': 'west 2', '13-1-0.pbf': 'built' } },
  'places-13-0-0': null,
  'places-13-1-0': { cafes: { b: 'Bakery' } },
};

const EMPTY_STATE = { installedAreaIds: [], cafes: [], files: {} };
const FIRST_STATE = {
  installedAreaIds: ['town'],
  cafes: ['Apricot', 'Baker', 'Closed'],
  files: {
    'files/0-0-0.pbf': 'world',
    'files/12-0-0.pbf': 'west 1',
    'files/13-0-0.pbf': 'demolished',
    'files/12-1-0.pbf': 'east',
  },
};
const SECOND_STATE = {
  installedAreaIds: ['town'],
  cafes: ['Apricot', 'Bakery'],
  files: {
    'files/0-0-0.pbf': 'world',
    'files/12-0-0.pbf': 'west 2',
    'files/13-1-0.pbf': 'built',
    'files/12-1-0.pbf': 'east',
  },
};

const addTown = ({ queue }: Device) => queue.add(createArea('town', 0, 1));
const SCENARIOS = [
  {
    name: 'download',
    oldState: EMPTY_STATE,
    newState: FIRST_STATE,
    run: addTown,
  },
  {
    name: 'update',
    oldState: FIRST_STATE,
    newState: SECOND_STATE,
    run: ({ queue }: Device) => queue.enqueue('town'),
  },
  {
    name: 'delete',
    oldState: FIRST_STATE,
    newState: EMPTY_STATE,
    run: ({ queue }: Device) => queue.deleteArea('town'),
  },
];
type Scenario = (typeof SCENARIOS)[number];

/** Staged files count as orphans unless a download can still use them. */
async function readState(device: Device, disk: Disk) {
  const { areas } = device.library.store.getState();
  const isResumable = areas.some(area => area.download?.status === 'queued');
  const files = Object.entries(await readMapFiles(disk));
  return {
    installedAreaIds: areas
      .filter(area => area.installedAtMs !== null)
      .map(area => area.id),
    cafes: await device.listCafeNames(),
    files: Object.fromEntries(
      files.filter(
        ([path]) => !(isResumable && path.startsWith('staging/town')),
      ),
    ),
  };
}

/** Returns false when the scenario has fewer operations than `operationIndex`. */
async function checkRecovery(
  scenario: Scenario,
  kind: FaultKind,
  operationIndex: number,
  fraction: number,
) {
  const server = new FakeChunkServer();
  await server.publish(FIRST_VERSION);
  const disk = createDisk(server);
  const { adapters, fault } = injectFault(disk, kind, fraction);
  const device = await startDevice(server, adapters);
  device.queue.setAllowed(true);
  if (scenario.oldState === FIRST_STATE) {
    await addTown(device);
    await device.waitUntilIdle();
    await server.publish(SECOND_VERSION);
  }

  fault.arm(operationIndex);
  let isCommandSettled = false;
  void Promise.allSettled([scenario.run(device)]).then(
    () => (isCommandSettled = true),
  );
  await waitUntil(
    () =>
      (kind === 'kill' && fault.hasStruck) ||
      (isCommandSettled &&
        (device.isIdle() ||
          (fault.hasStruck && !device.queue.store.getState().active))),
  );
  device.queue.setAllowed(false);
  const hasStruck = fault.hasStruck;
  fault.kill();

  const restartedDevice = await startDevice(server, disk);
  expect([scenario.oldState, scenario.newState]).toContainEqual(
    await readState(restartedDevice, disk),
  );

  restartedDevice.queue.setAllowed(true);
  const isRecorded =
    scenario.name === 'download' && restartedDevice.library.findArea('town');
  await (isRecorded
    ? restartedDevice.queue.enqueue('town')
    : scenario.run(restartedDevice));
  await restartedDevice.waitUntilIdle();
  expect(await readState(restartedDevice, disk)).toEqual(scenario.newState);
  return hasStruck;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});
afterEach(() => {
  jest.useRealTimers();
});

describe.each(['kill', 'error'] as const)(
  'after a fault of kind %s at any operation',
  kind => {
    test.each(SCENARIOS)(
      '$name leaves the old or the new version whole, no orphan, and can be completed',
      async scenario => {
        const fractions = fc.sample(
          fc.double({ min: 0, max: 1, noNaN: true }),
          { seed: 4, numRuns: 500 },
        );
        let operationIndex = 0;
        while (
          await checkRecovery(
            scenario,
            kind,
            operationIndex,
            fractions[operationIndex],
          )
        ) {
          operationIndex++;
        }
        expect(operationIndex).toBeGreaterThan(20);
      },
      60_000,
    );
  },
);
