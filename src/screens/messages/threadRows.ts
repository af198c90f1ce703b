import moment from 'moment';
import type { OutgoingMessage } from '../../api/messageOutbox';
import type { Message } from '../../api/messages';
import type { OutboxItem } from '../../offline/outbox';

export type ThreadRow =
  | { kind: 'date'; key: string; date: string }
  | { kind: 'sent'; key: string; message: Message }
  | { kind: 'outgoing'; key: string; item: OutboxItem<OutgoingMessage> };

/** Oldest first: the server's messages with a row for each new day, then those still in the outbox. */
export function buildThreadRows(
  newestFirstMessages: Message[],
  outgoingItems: OutboxItem<OutgoingMessage>[],
): ThreadRow[] {
  const messages = [...newestFirstMessages].reverse();
  const sentRows = messages.flatMap((message, index): ThreadRow[] => {
    const row: ThreadRow = { kind: 'sent', key: message.id, message };
    const isSameDay =
      index > 0 &&
      moment(message.createdAt).isSame(messages[index - 1].createdAt, 'day');
    return isSameDay
      ? [row]
      : [
          { kind: 'date', key: `date-${message.id}`, date: message.createdAt },
          row,
        ];
  });
  // `message:new` can arrive before the send is acknowledged.
  const sentClientIds = new Set(messages.map(message => message.clientId));
  const outgoingRows = outgoingItems
    .filter(item => !sentClientIds.has(item.id))
    .map((item): ThreadRow => ({ kind: 'outgoing', key: item.id, item }));
  return [...sentRows, ...outgoingRows];
}
