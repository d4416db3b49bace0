import { useQueryClient } from "@tanstack/react-query";

import { type RootStackParamList, useRootNavigation } from "@/shared/navigation/routes";

import { copyJobFromLists } from "./api/jobCache";

/** Returns a function that opens a listed job at once, offline too. */
export function useOpenJob(): (params: RootStackParamList["JobDetail"]) => void {
  const queryClient = useQueryClient();
  const navigation = useRootNavigation();

  return (params) => {
    copyJobFromLists(queryClient, params.jobId);
    navigation.navigate("JobDetail", params);
  };
}
