import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";

import type { AppQueryKey } from "./queryKeys";

/** Like `useQuery`, except that a covered screen refetches only when it is focused again. */
export function useScreenQuery<ResponseData, Data = ResponseData>(
  options: UseQueryOptions<ResponseData, Error, Data, AppQueryKey>,
): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
