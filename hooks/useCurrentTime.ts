import { useEffect, useState } from 'react';
import { useDependencies } from './useSession';

/** Returns the clock's time, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): Date {
  const { clock } = useDependencies();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());
  useEffect(() => {
    const interval = setInterval(() => setCurrentTime(clock.getCurrentTime()), intervalMs);
    return () => clearInterval(interval);
  }, [clock, intervalMs]);
  return currentTime;
}
