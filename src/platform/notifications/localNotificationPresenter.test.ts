import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";

import { i18n } from "@/shared/i18n/i18n";
import { buildNotification } from "@test/factories";

import { createLocalNotificationPresenter } from "./localNotificationPresenter";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: jest.fn() }));

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: "granted" },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const DENIED = { status: "denied", granted: false, canAskAgain: false };

const expoNotifications = jest.requireMock("expo-notifications");
const presenter = createLocalNotificationPresenter();

function buildResponse(data: object) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "android");
  expoNotifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  expoNotifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  expoNotifications.getLastNotificationResponse.mockReturnValue(null);
});

test.each([
  { situation: "after consent", response: GRANTED, expected: "granted" },
  { situation: "after a final refusal", response: DENIED, expected: "denied" },
  {
    situation: "on iOS before the prompt",
    response: { status: "undetermined", granted: false, canAskAgain: true },
    expected: "undetermined",
  },
  {
    situation: "on Android 13 before the prompt",
    response: { status: "denied", granted: false, canAskAgain: true },
    expected: "undetermined",
  },
  {
    situation: "on Android 13 with the permission held but notifications disabled",
    response: { status: "denied", granted: true, canAskAgain: true },
    expected: "denied",
  },
])("getPermission returns $expected $situation", async ({ response, expected }) => {
  expoNotifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await presenter.getPermission()).toBe(expected);
});

test("requestPermission creates the Android channel before the prompt", async () => {
  await presenter.requestPermission();

  const [channelOrder] = expoNotifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptOrder] = expoNotifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(promptOrder);
});

test("requestPermission prompts without a channel in Expo Go", async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);

  expect(await presenter.requestPermission()).toBe("granted");
  expect(expoNotifications.setNotificationChannelAsync).not.toHaveBeenCalled();
});

test("the Android channel is named in the app's language", async () => {
  await i18n.changeLanguage("it");

  await presenter.presentNotification(buildNotification());

  expect(expoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith("activity", {
    name: "Lavori e fatturazione",
    importance: expoNotifications.AndroidImportance.HIGH,
  });
});

test("no channel is created on iOS", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  await presenter.presentNotification(buildNotification());

  expect(expoNotifications.setNotificationChannelAsync).not.toHaveBeenCalled();
});

test("presentNotification schedules the text with a target that holds no null", async () => {
  const notification = buildNotification({ jobId: "job-id" });

  await presenter.presentNotification(notification);

  expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: notification.id,
    content: {
      title: notification.title,
      body: notification.body,
      sound: true,
      data: {
        id: notification.id,
        kind: "job_created",
        projectId: notification.projectId,
        jobId: "job-id",
      },
    },
    trigger: { channelId: "activity" },
  });
});

test("presentNotification does nothing without permission", async () => {
  expoNotifications.getPermissionsAsync.mockResolvedValue(DENIED);

  await presenter.presentNotification(buildNotification());

  expect(expoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("dismissNotifications dismisses only the listed ones that are presented", async () => {
  expoNotifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: "read" } },
    { request: { identifier: "unread" } },
  ]);

  await presenter.dismissNotifications(["read", "never-presented"]);

  expect(expoNotifications.dismissNotificationAsync.mock.calls).toEqual([["read"]]);
});

describe("onTap", () => {
  const target = { id: "notification-id", invoiceId: "invoice-id" };

  test("reports a tap while the app runs", () => {
    const handler = jest.fn();
    presenter.onTap(handler);
    const [listener] = expoNotifications.addNotificationResponseReceivedListener.mock.lastCall;

    listener(buildResponse(target));

    expect(handler.mock.calls).toEqual([[target]]);
  });

  test("reports and clears the tap that started the app", () => {
    expoNotifications.getLastNotificationResponse.mockReturnValue(buildResponse(target));
    const handler = jest.fn();

    presenter.onTap(handler);

    expect(handler.mock.calls).toEqual([[target]]);
    expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test("ignores a response without a target", () => {
    expoNotifications.getLastNotificationResponse.mockReturnValue(buildResponse({}));
    const handler = jest.fn();

    presenter.onTap(handler);

    expect(handler).not.toHaveBeenCalled();
  });
});
