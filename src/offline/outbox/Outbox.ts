/**
 * Writes that wait for a connection. An item is persisted before it is sent and removed after, so it
 * is sent at least once, and its id as the idempotency key makes the server apply it exactly once.
 * Items of one kind are sent in order, and kinds do not wait for each other.
 */
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getRetryDelayMs } from '../retryDelay';
import type { OutboxDependencies, OutboxHandler, OutboxItem } from './types';

export interface OutboxOptions {
  items: OutboxItem[];
  saveItems(items: OutboxItem[]): Promise<void>;
  dependencies: OutboxDependencies;
  /** Null for a failure that a later attempt may not have, which keeps the item pending. */
  getFailureCode(error: unknown): string | null;
  createId(): string;
  getTimeMs(): number;
}

/** The public commands are arrow functions, so that screens can destructure them. */
export class Outbox {
  readonly store: StoreApi<{ items: OutboxItem[] }>;
  private readonly handlers = new Map<string, OutboxHandler<unknown>>();
  private readonly writeLock = new Mutex();
  private readonly sendingKinds = new Set<string>();
  private readonly retryTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  private isSendingAllowed = false;

  constructor(private readonly options: OutboxOptions) {
    this.store = createStore(() => ({ items: options.items }));
  }

  registerHandlers(handlers: OutboxHandler<unknown>[]): void {
    handlers.forEach(handler => this.handlers.set(handler.kind, handler));
  }

  /** Allowed while the items' owner is signed in and the server is reachable. */
  setSendingAllowed(isAllowed: boolean): void {
    this.isSendingAllowed = isAllowed;
    this.retryTimers.forEach(timer => clearTimeout(timer));
    this.handlers.forEach(handler => this.startSending(handler));
  }

  /** Resolves to the item's id once it is persisted. An `id` that is already queued is not queued again. */
  enqueue = async <Payload>(
    handler: OutboxHandler<Payload>,
    payload: Payload,
    id: string = this.options.createId(),
  ): Promise<string> => {
    const createdAt = new Date(this.options.getTimeMs()).toISOString();
    const item: OutboxItem = {
      id,
      kind: handler.kind,
      payload,
      createdAt,
      status: 'pending',
      errorCode: null,
    };
    await this.changeItems(items =>
      items.some(other => other.id === id) ? items : [...items, item],
    );
    this.startSending(handler);
    return id;
  };

  retry = async (id: string): Promise<void> => {
    await this.updateItem(id, { status: 'pending', errorCode: null });
    this.setSendingAllowed(this.isSendingAllowed);
  };

  /** An item that is being sent at this moment may still arrive. */
  discard = async (id: string): Promise<void> => {
    const item = this.store.getState().items.find(other => other.id === id);
    await this.removeItem(id);
    if (item) {
      await this.handlers
        .get(item.kind)
        ?.discard?.(item.payload, this.options.dependencies);
    }
  };

  async discardAll(): Promise<void> {
    this.setSendingAllowed(false);
    await Promise.all(
      this.store.getState().items.map(item => this.discard(item.id)),
    );
  }

  private startSending(
    handler: OutboxHandler<unknown>,
    failureCount = 0,
  ): void {
    const { kind } = handler;
    const item = this.store
      .getState()
      .items.find(other => other.kind === kind && other.status === 'pending');
    if (!item || !this.isSendingAllowed || this.sendingKinds.has(kind)) {
      return;
    }
    clearTimeout(this.retryTimers.get(kind));
    this.sendingKinds.add(kind);
    this.sendItem(handler, item)
      .finally(() => this.sendingKinds.delete(kind))
      .then(
        () => this.startSending(handler),
        () => this.scheduleRetry(handler, failureCount + 1),
      );
  }

  private scheduleRetry(
    handler: OutboxHandler<unknown>,
    failureCount: number,
  ): void {
    if (this.isSendingAllowed) {
      const timer = setTimeout(
        () => this.startSending(handler, failureCount),
        getRetryDelayMs(failureCount),
      );
      this.retryTimers.set(handler.kind, timer);
    }
  }

  /** Rejects when the item is still pending. */
  private async sendItem(
    handler: OutboxHandler<unknown>,
    item: OutboxItem,
  ): Promise<void> {
    try {
      await handler.send(item, {
        ...this.options.dependencies,
        savePayload: payload => this.updateItem(item.id, { payload }),
      });
    } catch (error) {
      const errorCode = this.options.getFailureCode(error);
      if (errorCode === null) {
        throw error;
      }
      return this.updateItem(item.id, { status: 'failed', errorCode });
    }
    await this.removeItem(item.id);
  }

  private updateItem(id: string, changes: Partial<OutboxItem>): Promise<void> {
    return this.changeItems(items =>
      items.map(item => (item.id === id ? { ...item, ...changes } : item)),
    );
  }

  private removeItem(id: string): Promise<void> {
    return this.changeItems(items => items.filter(item => item.id !== id));
  }

  /** The store shows a change only once it is persisted. */
  private changeItems(
    change: (items: OutboxItem[]) => OutboxItem[],
  ): Promise<void> {
    return this.writeLock.runExclusive(async () => {
      const items = change(this.store.getState().items);
      await this.options.saveItems(items);
      this.store.setState({ items });
    });
  }
}
