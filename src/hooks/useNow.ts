import { useEffect, useState } from 'react';
import { usePlatform } from '../platform';

/** The clock's time in milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const { clock } = usePlatform();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const interval = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(interval);
  }, [clock, intervalMs]);
  return now;
}
