import { ReminderSynchronizer } from './ReminderSynchronizer';

const NOW_MS = 1000;

function createReminder(id: string, timeMs = 2000) {
  return {
    id,
    timeMs,
    title: 'Jazz',
    body: '19:00',
    url: 'okolo://event/a',
    channelName: 'Reminders',
  };
}

function createSynchronizer(initialIds: string[] = []) {
  const pendingIds = new Set(initialIds);
  const synchronizer = new ReminderSynchronizer(
    {
      listPendingIds: async () => [...pendingIds],
      schedule: async ({ id }) => void pendingIds.add(id),
      cancel: async id => void pendingIds.delete(id),
      cancelAll: async () => pendingIds.clear(),
    },
    { now: () => NOW_MS },
  );
  return { synchronizer, pendingIds };
}

it('replaces a pending reminder that is no longer listed', async () => {
  const { synchronizer, pendingIds } = createSynchronizer(['old']);
  await synchronizer.synchronize([createReminder('new')]);
  expect([...pendingIds]).toEqual(['new']);
});

it('schedules the first 60 of 100 reminders', async () => {
  const { synchronizer, pendingIds } = createSynchronizer();
  await synchronizer.synchronize(
    Array.from({ length: 100 }, (_, index) =>
      createReminder(`${index}`, 2000 + index),
    ),
  );
  expect([pendingIds.size, [...pendingIds].pop()]).toEqual([60, '59']);
});

it('keeps a late alarm, and does not repeat a reminder that has fired', async () => {
  const { synchronizer, pendingIds } = createSynchronizer(['late']);
  await synchronizer.synchronize([
    createReminder('fired', 500),
    createReminder('late', 900),
  ]);
  expect([...pendingIds]).toEqual(['late']);
});

it('leaves nothing pending when sign-out overlaps a synchronisation', async () => {
  const { synchronizer, pendingIds } = createSynchronizer();
  await Promise.all([
    synchronizer.synchronize([createReminder('before')]),
    synchronizer.stop(),
    synchronizer.synchronize([createReminder('after')]),
  ]);
  expect([...pendingIds]).toEqual([]);
});
