import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { unwrapResponse } from "@/shared/api/client";
import { queryKeys } from "@/shared/api/queryKeys";
import type { TotalsRead } from "@/shared/api/schema.generated";
import { useApiClient } from "@/shared/api/useApiClient";
import { useScreenQuery } from "@/shared/api/useScreenQuery";

import { getPeriodStarts } from "../periodStarts";
import { useStartOfToday } from "../useStartOfToday";

/** The provider's totals, fetched again at midnight. */
export function useTotalsQuery(): UseQueryResult<TotalsRead> {
  const api = useApiClient();
  const startOfToday = useStartOfToday();
  // The key holds no date, so the last totals stay available offline on a later day.
  const query = useScreenQuery({
    queryKey: queryKeys.totals(),
    queryFn: () =>
      unwrapResponse(api.GET("/totals", { params: { query: getPeriodStarts(Date.now()) } })),
  });

  const { data, dataUpdatedAt, refetch } = query;
  const isFromEarlierDay = data !== undefined && dataUpdatedAt < startOfToday;
  useEffect(() => {
    if (isFromEarlierDay) void refetch({ cancelRefetch: false });
  }, [isFromEarlierDay, refetch]);

  return query;
}
