import { useEffect, useState } from "react";

const MINUTE_MS = 60_000;

/** Returns the time in epoch milliseconds, and renders again each minute. */
export function useCurrentMinute(): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
