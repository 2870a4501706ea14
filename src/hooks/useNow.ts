import {useEffect, useState} from 'react';

const tickMs = 30_000;

/** The time in milliseconds since the epoch, updated twice a minute, for UI that depends on a deadline. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), tickMs);
    return () => clearInterval(interval);
  }, []);
  return now;
}
