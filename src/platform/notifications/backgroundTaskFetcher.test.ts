import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";

import { createBackgroundTaskFetcher } from "./backgroundTaskFetcher";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function createFetcher(runFetch = jest.fn()) {
  const fetcher = createBackgroundTaskFetcher(runFetch);
  const [taskName, runTask] = jest.requireMock("expo-task-manager").defineTask.mock.lastCall;
  return { fetcher, taskName, runTask };
}

test("enableFetch registers the defined task with an interval in minutes", async () => {
  const { fetcher, taskName } = createFetcher();

  await fetcher.enableFetch();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test("disableFetch unregisters the defined task", async () => {
  const { fetcher, taskName } = createFetcher();

  await fetcher.disableFetch();

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test("the task runs the fetch and reports success", async () => {
  const runFetch = jest.fn();
  const { runTask } = createFetcher(runFetch);

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(runFetch).toHaveBeenCalledTimes(1);
});

test("the task reports failure when the fetch throws", async () => {
  const { runTask } = createFetcher(jest.fn().mockRejectedValue(new Error("Request timed out")));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});
