import { act, screen, waitFor } from "@testing-library/react-native";

import { markAsPresented } from "@/shared/notifications/presentedNotifications";
import { buildJob, buildNotification } from "@test/factories";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { pressButton, pressElement } from "@test/interactions";
import {
  firePushMessage,
  mockNotifications,
  renderRegisteredApp,
  setAppState,
} from "@test/notifications";
import { http, server } from "@test/server";

const job = buildJob({ title: "Hallway dimmer" });
const otherJob = buildJob({ title: "Video intercom" });
const notification = buildNotification({ jobId: job.id });
const pushFrame = { type: "push", notification } as const;

function queryBanner() {
  return screen.queryByRole("link", { name: notification.title });
}

beforeEach(() => {
  server.use(
    http.get("/jobs/{job_id}", ({ params, response }) =>
      response(200).json(params.job_id === job.id ? job : otherJob),
    ),
  );
});

describe("a push in the foreground", () => {
  test("shows a banner and no local notification", async () => {
    const services = await renderRegisteredApp();

    await firePushMessage(services, pushFrame);

    expect(queryBanner()).toBeOnTheScreen();
    expect(services.notificationPresenter.presentedNotifications).toEqual([]);
  });

  test("shows no banner over its own job", async () => {
    const services = await renderRegisteredApp({ path: `/jobs/${job.id}` });

    await firePushMessage(services, pushFrame);

    expect(queryBanner()).toBeNull();
  });

  test("waits until an open sheet closes", async () => {
    const services = await renderRegisteredApp();
    await pressButton("New project");
    await firePushMessage(services, pushFrame);
    expect(queryBanner()).toBeNull();

    await pressButton("Close");

    expect(queryBanner()).toBeOnTheScreen();
  });

  test("opens its job from the banner", async () => {
    const services = await renderRegisteredApp();
    await firePushMessage(services, pushFrame);

    await pressElement(screen.getByText(notification.title));

    expect(await screen.findByText(job.title)).toBeOnTheScreen();
  });

  test("is dismissed by the close button", async () => {
    const services = await renderRegisteredApp();
    await firePushMessage(services, pushFrame);

    await pressButton("Dismiss notification");

    expect(queryBanner()).toBeNull();
  });

  test("is dismissed after a timeout", async () => {
    const services = await renderRegisteredApp();

    await firePushMessage(services, pushFrame);

    expect(queryBanner()).toBeOnTheScreen();
    await waitFor(() => expect(queryBanner()).not.toBeOnTheScreen());
  });

  test("is recorded so that the background fetch skips it", async () => {
    const services = await renderRegisteredApp();

    await firePushMessage(services, pushFrame);

    expect(await markAsPresented([notification])).toEqual([]);
  });
});

describe("a push in the background", () => {
  test("is presented once as a local notification", async () => {
    const services = await renderRegisteredApp();
    await setAppState("background");

    await firePushMessage(services, pushFrame);
    await firePushMessage(services, pushFrame);

    expect(services.notificationPresenter.presentedNotifications).toEqual([notification]);
    expect(queryBanner()).toBeNull();
  });

  test("is removed once it has been read", async () => {
    const services = await renderRegisteredApp();
    await services.notificationPresenter.presentNotification(notification);
    mockNotifications([{ ...notification, readAt: notification.createdAt }]);

    await firePushMessage(services, { type: "ready" });

    await waitFor(() => expect(services.notificationPresenter.presentedNotifications).toEqual([]));
  });
});

test("a notification that the badge has counted is recorded as presented", async () => {
  mockNotifications([notification]);

  await renderRegisteredApp();

  await screen.findByRole("tab", { name: "Activity, 1" });
  expect(await markAsPresented([notification])).toEqual([]);
});

describe("a tap on a local notification", () => {
  test("opens its job from a cold start", async () => {
    const services = createFakeServices();
    services.notificationPresenter.launchTarget = notification;

    await renderRegisteredApp({ services });

    expect(await screen.findByText(job.title)).toBeOnTheScreen();
  });

  test("opens its job above the job that was open", async () => {
    const services = await renderRegisteredApp({ path: `/jobs/${otherJob.id}` });
    await act(async () => services.notificationPresenter.fireTap(notification));
    await screen.findByText(job.title);

    await pressButton("Back");

    expect(await screen.findByText(otherJob.title)).toBeOnTheScreen();
  });

  test("does not open its job a second time", async () => {
    const services = await renderRegisteredApp({ path: `/jobs/${job.id}` });
    await screen.findByText(job.title);
    await act(async () => services.notificationPresenter.fireTap(notification));

    await pressButton("Back");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });
});
