import type { QueryClient } from '@tanstack/react-query';
import type { api } from '../../api/httpClient';
import type { PlatformAdapters } from '../../platform';

export interface OutboxItem<Payload = unknown> {
  /** The idempotency key of every attempt. */
  id: string;
  kind: string;
  /** Stored as JSON. */
  payload: Payload;
  /** ISO 8601, by the phone's clock. */
  createdAt: string;
  status: 'pending' | 'failed';
  /** The API error code of a failed item. */
  errorCode: string | null;
}

export interface OutboxDependencies {
  api: typeof api;
  queryClient: QueryClient;
  platform: PlatformAdapters;
}

export interface OutboxSendContext<Payload> extends OutboxDependencies {
  /** Persists progress, such as finished uploads, for the next attempt. */
  savePayload(payload: Payload): Promise<void>;
}

export interface OutboxHandler<Payload> {
  kind: string;
  /** May run again for an item that the server has already accepted. */
  send(
    item: OutboxItem<Payload>,
    context: OutboxSendContext<Payload>,
  ): Promise<void>;
  /** Releases what a discarded item holds, such as files. */
  discard?(
    payload: Payload,
    dependencies: OutboxDependencies,
  ): Promise<void> | void;
}
