import { buildThreadRows } from './threadRows';

function createMessage(id: string, createdAt = '2027-01-11T12:00:00') {
  return { id, clientId: `client-${id}`, createdAt };
}

it('starts each day with a date row', () => {
  const messages = [
    createMessage('c', '2027-01-12T09:00:00'),
    createMessage('b'),
    createMessage('a'),
  ];
  expect(buildThreadRows(messages, []).map(row => row.key)).toEqual([
    'date-a',
    'a',
    'b',
    'date-c',
    'c',
  ]);
});

it('shows a message once while it is both delivered and in the outbox', () => {
  const rows = buildThreadRows(
    [createMessage('a')],
    [{ id: 'client-a' }, { id: 'client-b' }],
  );
  expect(rows.map(row => row.key)).toEqual(['date-a', 'a', 'client-b']);
});
