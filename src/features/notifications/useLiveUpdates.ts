import { useEffect } from "react";

import { useSessionClients } from "@/shared/api/useSessionClients";

/** Refreshes what the server's frames report as changed. */
export function useLiveUpdates(): void {
  const { services, scheduleRefresh } = useSessionClients();

  useEffect(
    () =>
      services.pushGateway.onMessage((message) => {
        if (message.type !== "unauthenticated") scheduleRefresh(message);
      }),
    [services, scheduleRefresh],
  );
}
