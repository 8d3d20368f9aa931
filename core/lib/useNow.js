import { MINUTE_MS } from "@pleins-phares/functions/domain/durations";
import { useEffect, useState } from "react";

/** Returns the current time in epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
