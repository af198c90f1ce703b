import { Outbox } from './Outbox';
import type { OutboxDependencies, OutboxHandler, OutboxItem } from './types';

/** `storage` stands for the phone's disk, and is passed on to simulate a restart. */
function createOutbox(
  send: OutboxHandler<string>['send'],
  storage = { items: [] as OutboxItem[] },
) {
  const handler = { kind: 'note', send, discard: jest.fn() };
  let idCount = 0;
  const outbox = new Outbox({
    items: storage.items,
    saveItems: async items => {
      storage.items = items;
    },
    dependencies: {} as OutboxDependencies,
    getFailureCode: error =>
      (error as Error).message === 'outage' ? null : (error as Error).message,
    createId: () => `id-${++idCount}`,
    getTimeMs: () => 0,
  });
  outbox.registerHandlers([handler]);
  return { outbox, handler, storage };
}

const listPayloads = (send: jest.Mock) =>
  send.mock.calls.map(([item]) => item.payload);

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

test('sends the items of an earlier run once and in order', async () => {
  const send = jest.fn();
  const { outbox, handler, storage } = createOutbox(send);
  await Promise.all(
    ['first', 'second', 'third'].map(text => outbox.enqueue(handler, text)),
  );

  createOutbox(send, storage).outbox.setSendingAllowed(true);
  await jest.runAllTimersAsync();

  expect(listPayloads(send)).toEqual(['first', 'second', 'third']);
  expect(storage.items).toEqual([]);
});

test('repeats the same id after an outage, ahead of later items', async () => {
  const send = jest.fn().mockRejectedValueOnce(new Error('outage'));
  const { outbox, handler } = createOutbox(send);
  await outbox.enqueue(handler, 'first');
  await outbox.enqueue(handler, 'second');

  outbox.setSendingAllowed(true);
  await jest.runAllTimersAsync();

  expect(send.mock.calls.map(([item]) => item.id)).toEqual([
    'id-1',
    'id-1',
    'id-2',
  ]);
});

test('does not send an item again when the connection flaps during its request', async () => {
  const send = jest.fn(
    () => new Promise<void>(resolve => setTimeout(resolve, 1000)),
  );
  const { outbox, handler } = createOutbox(send);
  await outbox.enqueue(handler, 'first');

  [true, false, true].forEach(isAllowed => outbox.setSendingAllowed(isAllowed));
  await jest.runAllTimersAsync();

  expect(send).toHaveBeenCalledTimes(1);
});

test('keeps a refused item as failed, sends the next, and can retry it', async () => {
  const send = jest.fn().mockRejectedValueOnce(new Error('forbidden'));
  const { outbox, handler, storage } = createOutbox(send);
  outbox.setSendingAllowed(true);
  await outbox.enqueue(handler, 'first');
  await outbox.enqueue(handler, 'second');
  await jest.runAllTimersAsync();
  expect(storage.items).toMatchObject([
    { payload: 'first', status: 'failed', errorCode: 'forbidden' },
  ]);

  await outbox.retry('id-1');
  await jest.runAllTimersAsync();

  expect(listPayloads(send)).toEqual(['first', 'second', 'first']);
});

test('resumes from the payload that an interrupted attempt saved', async () => {
  const send = jest
    .fn()
    .mockImplementationOnce(async (_item, { savePayload }) => {
      await savePayload('uploaded');
      throw new Error('outage');
    });
  const { outbox, handler } = createOutbox(send);
  outbox.setSendingAllowed(true);

  await outbox.enqueue(handler, 'draft');
  await jest.runAllTimersAsync();

  expect(listPayloads(send)).toEqual(['draft', 'uploaded']);
});

test('lets the handler release a discarded item', async () => {
  const { outbox, handler, storage } = createOutbox(jest.fn());

  await outbox.discard(await outbox.enqueue(handler, 'first'));

  expect([storage.items, handler.discard.mock.calls[0][0]]).toEqual([
    [],
    'first',
  ]);
});
