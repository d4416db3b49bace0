import { NavigationContainer } from "@react-navigation/native";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { createApiClient } from "@/shared/api/client";
import { ApiClientContext } from "@/shared/api/useApiClient";
import { buildTotals } from "@test/factories";
import { API_URL, http, server } from "@test/server";

import { useTotalsQuery } from "./useTotalsQuery";

const MIDNIGHT = new Date("2027-01-09T00:00");

function renderTotalsQuery() {
  const queryClient = new QueryClient();
  const api = createApiClient({ apiUrl: API_URL });

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ApiClientContext value={api}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer>{children}</NavigationContainer>
        </QueryClientProvider>
      </ApiClientContext>
    );
  }

  return renderHook(() => useTotalsQuery(), { wrapper: Providers });
}

afterEach(() => jest.mocked(Date.now).mockRestore());

it("fetches the totals of the new day at midnight", async () => {
  server.use(
    http.get("/totals", ({ query, response }) => {
      const isNewDay = query.get("dayStart") === MIDNIGHT.toISOString();
      return response(200).json(buildTotals({ doneTodayCount: isNewDay ? 0 : 3 }));
    }),
  );
  const nowSpy = jest.spyOn(Date, "now").mockReturnValue(MIDNIGHT.getTime() - 100);
  const { result } = renderTotalsQuery();
  await waitFor(() => expect(result.current.data?.doneTodayCount).toBe(3));

  nowSpy.mockReturnValue(MIDNIGHT.getTime());

  await waitFor(() => expect(result.current.data?.doneTodayCount).toBe(0));
});
