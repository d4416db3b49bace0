import { useEffect, useReducer } from "react";

const RERENDER_INTERVAL_MS = 60_000;

/** Keeps relative times such as "20 min ago" and "today" current. */
export function useRerenderEveryMinute(): void {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(requestRender, RERENDER_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
}
