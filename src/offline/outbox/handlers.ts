import { postHandler } from '../../api/postDelivery';
import { messageOutboxHandler } from '../../api/messageOutbox';
import { savedPlaceHandler } from '../../api/savedPlaceChanges';
import { tripOutboxHandler } from '../../api/trips';
import type { OutboxHandler } from './types';

/** Every kind of item that the outbox can send. */
export const outboxHandlers: OutboxHandler<unknown>[] = [
  postHandler,
  messageOutboxHandler,
  savedPlaceHandler,
  tripOutboxHandler,
];
