import { type QueryClient, useQueryClient } from "@tanstack/react-query";

import { findListedItem } from "@/shared/api/findListedItem";
import { queryKeys } from "@/shared/api/queryKeys";
import { type RootStackParamList, useRootNavigation } from "@/shared/navigation/routes";

/** Gives a job's own query the newest cached copy, so that its screen needs no request to open. */
function copyJobFromLists(queryClient: QueryClient, jobId: string): void {
  const jobKey = queryKeys.job(jobId);
  const jobFetchedAt = queryClient.getQueryState(jobKey)?.dataUpdatedAt ?? 0;
  const listedJob = findListedItem(queryClient, queryKeys.jobs({}), jobId);
  if (listedJob && listedJob.fetchedAt > jobFetchedAt) {
    queryClient.setQueryData(jobKey, listedJob.item, { updatedAt: listedJob.fetchedAt });
  }
}

/** Returns a function that opens a listed job at once, offline too. */
export function useOpenJob(): (params: RootStackParamList["JobDetail"]) => void {
  const queryClient = useQueryClient();
  const navigation = useRootNavigation();

  return (params) => {
    copyJobFromLists(queryClient, params.jobId);
    navigation.navigate("JobDetail", params);
  };
}
