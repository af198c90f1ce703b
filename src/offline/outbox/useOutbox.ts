import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ApiError } from '../../api/apiError';
import { api } from '../../api/httpClient';
import { useAccount, useStoredAccountStore } from '../../auth/sessionStore';
import { usePlatform } from '../../platform';
import { userStorage } from '../../storage/persistedStore';
import { createId } from '../../utils/createId';
import { serverStatus } from '../serverStatus';
import { Outbox } from './Outbox';
import type { OutboxDependencies, OutboxHandler, OutboxItem } from './types';

const STORAGE_KEY = 'outbox';
/** An expired session and a rate limit pass with time, like an outage. */
const TRANSIENT_STATUSES = [401, 429];

function getFailureCode(error: unknown): string | null {
  if (!(error instanceof ApiError)) {
    return 'internal_error';
  }
  return serverStatus.isOutage(error) ||
    TRANSIENT_STATUSES.includes(error.status)
    ? null
    : error.code;
}

function createOutbox(
  userId: string,
  dependencies: OutboxDependencies,
): Outbox {
  return new Outbox({
    items: JSON.parse(userStorage.getItem(STORAGE_KEY) ?? '[]'),
    async saveItems(items) {
      if (useStoredAccountStore.getState().account?.id !== userId) {
        throw new Error(`outbox owner ${userId} is no longer signed in`);
      }
      userStorage.setItem(STORAGE_KEY, JSON.stringify(items));
      await userStorage.flush();
    },
    dependencies,
    getFailureCode,
    createId,
    getTimeMs: () => dependencies.platform.clock.now(),
  });
}

// Each session has its own query client, so it identifies the session.
const outboxes = new WeakMap<QueryClient, Outbox>();

export function useOutbox(): Outbox {
  const queryClient = useQueryClient();
  const platform = usePlatform();
  const { id: userId } = useAccount();
  const outbox =
    outboxes.get(queryClient) ??
    createOutbox(userId, { api, queryClient, platform });
  outboxes.set(queryClient, outbox);
  return outbox;
}

/** The unsent items of one kind, oldest first. */
export function useOutboxItems<Payload>({
  kind,
}: OutboxHandler<Payload>): OutboxItem<Payload>[] {
  return useStore(
    useOutbox().store,
    useShallow(
      ({ items }) =>
        items.filter(item => item.kind === kind) as OutboxItem<Payload>[],
    ),
  );
}

export function useOutboxCount(): number {
  return useStore(useOutbox().store, ({ items }) => items.length);
}
