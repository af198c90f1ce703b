import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function of constant identity that calls the latest `callback`, so that memoised map layers do not render again. */
export function useStableCallback<Value>(
  callback: ((value: Value) => void) | undefined,
): (value: Value) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback(value => callbackRef.current?.(value), []);
}
