export type {
  OutboxDependencies,
  OutboxHandler,
  OutboxItem,
  OutboxSendContext,
} from './types';
export { useOutbox, useOutboxCount, useOutboxItems } from './useOutbox';
