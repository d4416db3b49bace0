import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";

import { ApiError, type ApiErrorCode } from "@/shared/api/ApiError";
import { USER_STORAGE_KEY_PREFIX } from "@/shared/session/storageKeys";
import { clearUserStores } from "@/shared/session/userStores";
import { buildPickedMedia } from "@test/attachments";

import {
  discardQueueItem,
  enqueueComment,
  enqueueLike,
  enqueueNotificationRead,
  enqueueUploads,
} from "./queueActions";
import { isVisibleItem, type QueueItem } from "./queueItems";
import {
  INITIAL_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
  MAX_SERVER_ERROR_COUNT,
  startQueueProcessor,
} from "./queueProcessor";
import { listQueueItems } from "./queueStore";

const JOB = { id: "job-1", title: "Replace the fuse box" };

const sendItem = jest.fn<Promise<void>, [QueueItem]>();
let stopProcessor: () => void;

function buildError(code: ApiErrorCode) {
  return new ApiError(code, `Refused with code=${code}`);
}

function getSentItems() {
  return sendItem.mock.calls.map(([item]) => item);
}

/** Runs everything that is due before the first retry. */
async function runProcessor() {
  await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS / 10);
}

/** Leaves the next call in flight until the returned functions settle it. */
function deferNextSend() {
  const deferred = { resolve: () => {}, reject: (_error: Error) => {} };
  sendItem.mockReturnValueOnce(
    new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject })),
  );
  return deferred;
}

function discardAllItems() {
  listQueueItems().filter(isVisibleItem).forEach(discardQueueItem);
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  sendItem.mockReset().mockResolvedValue();
  stopProcessor = startQueueProcessor({ sendItem, onItemRefused: jest.fn() });
});

afterEach(() => {
  stopProcessor();
  jest.useRealTimers();
});

it("sends nothing while offline", async () => {
  onlineManager.setOnline(false);

  enqueueComment(JOB, "First");
  await runProcessor();

  expect(sendItem).not.toHaveBeenCalled();
});

it("sends items in order after a reconnect", async () => {
  onlineManager.setOnline(false);
  enqueueComment(JOB, "First");
  enqueueLike(JOB, true);
  enqueueComment(JOB, "Second");

  onlineManager.setOnline(true);
  await runProcessor();

  expect(getSentItems()).toMatchObject([{ body: "First" }, { isLiked: true }, { body: "Second" }]);
  expect(listQueueItems()).toEqual([]);
});

it("stores an item before sending it", async () => {
  let storedQueue: string | null = null;
  sendItem.mockImplementation(async () => {
    storedQueue = await AsyncStorage.getItem(`${USER_STORAGE_KEY_PREFIX}offlineQueue`);
  });

  enqueueComment(JOB, "First");
  await runProcessor();

  expect(storedQueue).toContain("First");
});

it("sends one item at a time", async () => {
  deferNextSend();

  enqueueComment(JOB, "First");
  enqueueComment(JOB, "Second");
  await runProcessor();

  expect(getSentItems()).toMatchObject([{ body: "First" }]);
});

it.each<ApiErrorCode>([
  "network_error",
  "internal_error",
  "database_unavailable",
  "rate_limited",
  "unauthenticated",
])("retries an item before the next one after %s", async (code) => {
  sendItem.mockRejectedValueOnce(buildError(code));

  enqueueComment(JOB, "First");
  enqueueComment(JOB, "Second");
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(getSentItems()).toMatchObject([{ body: "First" }, { body: "First" }, { body: "Second" }]);
});

it("doubles the retry delay up to MAX_RETRY_DELAY_MS", async () => {
  const startTimeMs = Date.now();
  const attemptSeconds: number[] = [];
  sendItem.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startTimeMs) / 1000);
    throw buildError("network_error");
  });

  enqueueComment(JOB, "First");
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it("retries at once after a reconnect", async () => {
  sendItem.mockRejectedValueOnce(buildError("network_error"));
  enqueueComment(JOB, "First");
  await runProcessor();
  onlineManager.setOnline(false);

  onlineManager.setOnline(true);
  await runProcessor();

  expect(sendItem).toHaveBeenCalledTimes(2);
});

it("keeps the text of a refused comment and sends the next item", async () => {
  sendItem.mockRejectedValueOnce(buildError("not_found"));

  enqueueComment(JOB, "First");
  enqueueComment({ id: "job-2", title: "Hallway dimmer" }, "Second");
  await runProcessor();

  expect(getSentItems()).toMatchObject([{ body: "First" }, { body: "Second" }]);
  expect(listQueueItems()).toMatchObject([{ body: "First", errorCode: "not_found" }]);
});

it("removes a refused read mark", async () => {
  sendItem.mockRejectedValueOnce(buildError("validation_failed"));

  enqueueNotificationRead({ ids: ["notification-1"] });
  await runProcessor();

  expect(listQueueItems()).toEqual([]);
});

it.each<ApiErrorCode>(["internal_error", "rate_limited"])(
  "refuses an item that gets %s at every attempt",
  async (errorCode) => {
    sendItem.mockRejectedValue(buildError(errorCode));

    enqueueComment(JOB, "First");
    await jest.advanceTimersByTimeAsync(100_000);

    expect(sendItem).toHaveBeenCalledTimes(MAX_SERVER_ERROR_COUNT);
    expect(listQueueItems()).toMatchObject([{ body: "First", errorCode }]);
  },
);

it("sends a comment while an earlier upload is in flight", async () => {
  deferNextSend();
  enqueueUploads(JOB, [buildPickedMedia(), buildPickedMedia()]);
  await runProcessor();

  enqueueComment(JOB, "First");
  await runProcessor();

  expect(getSentItems()).toMatchObject([{ kind: "upload" }, { kind: "comment" }]);
});

it("sends only the last of a job's likes and unlikes made offline", async () => {
  onlineManager.setOnline(false);
  enqueueLike(JOB, true);
  enqueueLike(JOB, false);
  enqueueLike(JOB, true);

  onlineManager.setOnline(true);
  await runProcessor();

  expect(getSentItems()).toMatchObject([{ isLiked: true }]);
});

it("sends an unlike after the like that was in flight", async () => {
  const likeCall = deferNextSend();
  enqueueLike(JOB, true);
  await runProcessor();
  enqueueLike(JOB, false);

  likeCall.resolve();
  await runProcessor();

  expect(getSentItems()).toMatchObject([{ isLiked: true }, { isLiked: false }]);
});

it("discards a refusal that arrives after sign-out", async () => {
  const commentCall = deferNextSend();
  enqueueComment(JOB, "First");
  await runProcessor();
  stopProcessor();
  await clearUserStores();

  commentCall.reject(buildError("not_found"));
  await runProcessor();

  expect(listQueueItems()).toEqual([]);
});

it("sends a withdrawal after the comment that was in flight", async () => {
  const commentCall = deferNextSend();
  enqueueComment(JOB, "First");
  await runProcessor();
  discardAllItems();

  commentCall.resolve();
  await runProcessor();

  const [comment, withdrawal] = getSentItems();
  expect(withdrawal).toMatchObject({ kind: "commentWithdrawal", commentId: comment?.id });
});

it("discards a refusal of a withdrawn comment", async () => {
  const commentCall = deferNextSend();
  enqueueComment(JOB, "First");
  await runProcessor();
  discardAllItems();

  commentCall.reject(buildError("not_found"));
  await runProcessor();

  expect(listQueueItems()).toEqual([]);
});
