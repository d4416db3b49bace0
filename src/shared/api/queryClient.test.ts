import { MutationObserver, noop, type QueryClient } from "@tanstack/react-query";
import { renderHook } from "@testing-library/react-native";

import { useCurrentToast } from "@/shared/toast/toastStore";

import { ApiError, type ApiErrorCode } from "./ApiError";
import { createQueryClient } from "./queryClient";
import { invalidateChangedQueries, queryKeys } from "./queryKeys";

const JOB_KEY = queryKeys.job("job-1");

function createTestClient(signal?: AbortSignal) {
  const callbacks = { onUnauthenticated: jest.fn(), onUnexpectedError: jest.fn() };
  const queryClient = createQueryClient({ signal, ...callbacks });
  queryClient.setQueryData(JOB_KEY, { title: "Cached" });
  return { queryClient, ...callbacks };
}

function buildError(code: ApiErrorCode) {
  return new ApiError(code, `Refused with code=${code}`);
}

function failMutation(queryClient: QueryClient, error: Error, handledErrorCodes?: ApiErrorCode[]) {
  const options = { mutationFn: () => Promise.reject(error), meta: { handledErrorCodes } };
  return new MutationObserver(queryClient, options).mutate().catch(noop);
}

function failJobQuery(queryClient: QueryClient, error: Error) {
  const queryFn = () => Promise.reject(error);
  return queryClient
    .fetchQuery({ queryKey: JOB_KEY, queryFn, staleTime: 0, retry: false })
    .catch(noop);
}

function getToast() {
  return renderHook(useCurrentToast).result.current;
}

it.each(["version_conflict", "invalid_state"] as const)(
  "%s invalidates the cache and says why",
  async (code) => {
    const { queryClient } = createTestClient();

    await failMutation(queryClient, buildError(code));

    expect(queryClient.getQueryState(JOB_KEY)?.isInvalidated).toBe(true);
    expect(getToast()?.message).toBe("Updated by someone else");
  },
);

it("a failed refetch keeps the data and offers Retry", async () => {
  const { queryClient } = createTestClient();

  await failJobQuery(queryClient, buildError("internal_error"));

  expect(queryClient.getQueryData(JOB_KEY)).toEqual({ title: "Cached" });
  expect(getToast()?.action?.label).toBe("Retry");
});

it("membership_removed drops the cached data", async () => {
  const { queryClient } = createTestClient();

  await failJobQuery(queryClient, buildError("membership_removed"));

  expect(queryClient.getQueryData(JOB_KEY)).toBeUndefined();
});

it("unauthenticated ends the session", async () => {
  const { queryClient, onUnauthenticated } = createTestClient();

  await failJobQuery(queryClient, buildError("unauthenticated"));

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

it("an error of an ended session does not end the next session", async () => {
  const abortController = new AbortController();
  const { queryClient, onUnauthenticated } = createTestClient(abortController.signal);
  abortController.abort();

  await failMutation(queryClient, buildError("unauthenticated"));

  expect(onUnauthenticated).not.toHaveBeenCalled();
});

it("a code that the screen handles shows no toast", async () => {
  const { queryClient } = createTestClient();

  await failMutation(queryClient, buildError("already_member"), ["already_member"]);

  expect(getToast()).toBeFalsy();
});

it("an error that is not an ApiError is reported", async () => {
  const { queryClient, onUnexpectedError } = createTestClient();
  const error = new TypeError("value is undefined");

  await failMutation(queryClient, error);

  expect(onUnexpectedError).toHaveBeenCalledWith(error);
});

it.each([
  [queryKeys.totals(), true],
  [queryKeys.jobs({ projectId: "project-1" }), true],
  [queryKeys.jobs({ projectId: "project-2" }), false],
  [queryKeys.comments("job-1"), true],
  [queryKeys.comments("job-2"), false],
  [queryKeys.currentUser(), false],
])("a change of job-1 in project-1 leaves %j invalidated=%s", async (queryKey, expected) => {
  const { queryClient } = createTestClient();
  queryClient.setQueryData(queryKey, {});

  await invalidateChangedQueries(queryClient, [{ projectId: "project-1", jobId: "job-1" }]);

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(expected);
});

it("a refetch without a response shows no toast beside the banner", async () => {
  const { queryClient } = createTestClient();

  await failJobQuery(queryClient, buildError("network_error"));

  expect(getToast()).toBeFalsy();
});

it("a failed refetch leaves the Retry toast of a failed write", async () => {
  const { queryClient } = createTestClient();
  await failMutation(queryClient, buildError("mail_unavailable"));

  await failJobQuery(queryClient, buildError("internal_error"));

  expect(getToast()?.message).toBe("We couldn’t send the email.");
});
