import { runWithChildController, throwIfAborted } from './abort';
import type { MapLibrary } from './storage/MapLibrary';
import type { InstalledMaps } from './storage/types';

/** How long the server may stay silent before installed data answers instead. */
export const LOCAL_FALLBACK_DELAY_MS = 2000;

export interface MapDataRequest<Value> {
  remote(signal: AbortSignal): Promise<Value>;
  local(maps: InstalledMaps, signal: AbortSignal): Promise<Value>;
  /** Whether `local` can answer. By default, whenever any area is installed. */
  isCovered?(maps: InstalledMaps): boolean;
}

export interface MapDataResult<Value> {
  value: Value;
  /** True when `value` came from installed data. */
  isOffline: boolean;
}

export interface ServerStatus {
  isOffline(): boolean;
  /** Starts a check, which changes `isOffline` if the server is down and not merely slow for one request. */
  checkServer(): void;
  /** True for a failure of the connection or the server, as opposed to a refusal of the request. */
  isOutage(error: unknown): boolean;
  createOutageError(): Error;
}

const NO_RESPONSE = Symbol('no response');

/** Answers a request from the server when it can, and from the installed maps otherwise. */
export class MapDataSource {
  /** `getLibrary` resolves to null when the phone's storage cannot be opened. */
  constructor(
    private readonly getLibrary: () => Promise<Pick<MapLibrary, 'read'> | null>,
    private readonly server: ServerStatus,
  ) {}

  load<Value>(
    request: MapDataRequest<Value>,
    signal?: AbortSignal,
  ): Promise<MapDataResult<Value>> {
    return runWithChildController(signal, async controller => {
      const wasOffline = this.server.isOffline();
      const immediateResult =
        wasOffline && (await this.loadLocal(request, controller.signal));
      if (immediateResult) {
        return immediateResult;
      }

      const remoteResult = request
        .remote(controller.signal)
        .then(value => ({ value, isOffline: false }));
      const promptResult = await this.waitForServer(remoteResult);
      if (promptResult !== NO_RESPONSE) {
        return promptResult;
      }
      if (wasOffline) {
        controller.abort();
        throw this.server.createOutageError();
      }
      const localResult = await this.loadLocal(
        request,
        controller.signal,
      ).catch(localError =>
        // A slow server may still succeed where the installed data is not enough.
        remoteResult.catch(error =>
          Promise.reject(this.server.isOutage(error) ? localError : error),
        ),
      );
      if (localResult?.isOffline) {
        controller.abort();
        this.server.checkServer();
      }
      return localResult ?? remoteResult;
    });
  }

  private async waitForServer<Result>(
    result: Promise<Result>,
  ): Promise<Result | typeof NO_RESPONSE> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<typeof NO_RESPONSE>(resolve => {
      timer = setTimeout(() => resolve(NO_RESPONSE), LOCAL_FALLBACK_DELAY_MS);
    });
    try {
      return await Promise.race([result, timeout]);
    } catch (error) {
      if (this.server.isOutage(error)) {
        return NO_RESPONSE;
      }
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  /** Resolves to null when the installed data does not cover the request. */
  private async loadLocal<Value>(
    {
      local,
      isCovered = maps => !maps.coverage.isEmpty,
    }: MapDataRequest<Value>,
    signal: AbortSignal,
  ): Promise<MapDataResult<Value> | null> {
    const library = await this.getLibrary();
    throwIfAborted(signal);
    return (
      library?.read(async maps =>
        isCovered(maps)
          ? { value: await local(maps, signal), isOffline: true }
          : null,
      ) ?? null
    );
  }
}
