// React Native's AbortSignal has no `throwIfAborted`, `reason` or `any`.

export function createAbortError(): Error {
  return Object.assign(new Error('operation was aborted'), {
    name: 'AbortError',
  });
}

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw createAbortError();
  }
}

/** Runs `operation` with a controller that also aborts when `parentSignal` does. */
export async function runWithChildController<Result>(
  parentSignal: AbortSignal | undefined,
  operation: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  throwIfAborted(parentSignal);
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  parentSignal?.addEventListener('abort', abort);
  try {
    return await operation(controller);
  } finally {
    parentSignal?.removeEventListener('abort', abort);
  }
}
