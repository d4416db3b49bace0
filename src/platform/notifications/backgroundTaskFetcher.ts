import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundFetcher } from "@/shared/services/notifications";

const TASK_NAME = "fetch-notifications";
// The shortest interval that Android accepts. iOS treats it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call this while the bundle loads: a background start runs the task without mounting the app. */
export function createBackgroundTaskFetcher(runFetch: () => Promise<void>): BackgroundFetcher {
  defineTask(TASK_NAME, async () => {
    try {
      await runFetch();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });

  return {
    enableFetch: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
    disableFetch: () => unregisterTaskAsync(TASK_NAME),
  };
}
