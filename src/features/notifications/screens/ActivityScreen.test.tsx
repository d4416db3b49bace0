import { screen, waitFor } from "@testing-library/react-native";

import {
  buildBillingRequest,
  buildInvoice,
  buildJob,
  buildNotification,
  buildPage,
} from "@test/factories";
import { pressButton, pressElement } from "@test/interactions";
import { mockNotifications, recordReadCalls } from "@test/notifications";
import { renderApp } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

const OLD_TIMESTAMP = "2020-01-06T09:00:00Z";

test("shows the empty state without notifications", async () => {
  await renderApp({ path: "/activity" });

  expect(await screen.findByText("No activity yet")).toBeOnTheScreen();
});

test("loads the list on Retry after a server error", async () => {
  server.use(
    http.get("/notifications", ({ response }) =>
      response.untyped(buildErrorResponse(503, "database_unavailable")),
    ),
  );
  await renderApp({ path: "/activity" });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  mockNotifications([buildNotification()]);

  await pressElement(retryButton);

  expect(await screen.findByText("New job: Hallway dimmer")).toBeOnTheScreen();
});

test("groups notifications under Today and Earlier", async () => {
  mockNotifications([
    buildNotification({ title: "Recent title" }),
    buildNotification({ title: "Old title", createdAt: OLD_TIMESTAMP }),
  ]);

  await renderApp({ path: "/activity" });

  await screen.findByText("Old title");
  const texts = screen.getAllByText(/^(Today|Earlier|Recent title|Old title)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    "Today",
    "Recent title",
    "Earlier",
    "Old title",
  ]);
});

test("names only unread rows as unread", async () => {
  mockNotifications([
    buildNotification({ title: "First" }),
    buildNotification({ title: "Second", readAt: OLD_TIMESTAMP }),
  ]);

  await renderApp({ path: "/activity" });

  expect(await screen.findByLabelText("Unread: First, Via Roma flat · Just now")).toBeOnTheScreen();
  expect(screen.getByLabelText("Second, Via Roma flat · Just now")).toBeOnTheScreen();
});

test("shows the unread count in the header and on the tab", async () => {
  mockNotifications([buildNotification()], 31);

  await renderApp({ path: "/activity" });

  expect(await screen.findByText("31 unread")).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Activity, 31" })).toBeOnTheScreen();
});

test("loads the next page at the end of the list", async () => {
  server.use(
    http.get("/notifications", ({ query, response }) => {
      const page = query.get("cursor")
        ? buildPage([buildNotification({ title: "On the second page" })])
        : buildPage([buildNotification()], "second-page");
      return response(200).json({ ...page, unreadCount: 2 });
    }),
  );

  await renderApp({ path: "/activity" });

  expect(await screen.findByText("On the second page")).toBeOnTheScreen();
});

test("loads a page that failed on Retry", async () => {
  const firstPage = { ...buildPage([buildNotification()], "second-page"), unreadCount: 2 };
  server.use(
    http.get("/notifications", ({ query, response }) =>
      query.get("cursor")
        ? response.untyped(buildErrorResponse(500, "internal_error"))
        : response(200).json(firstPage),
    ),
  );
  await renderApp({ path: "/activity" });
  await screen.findByText("We couldn’t load the rest.");
  mockNotifications([buildNotification({ title: "On the second page" })]);

  await pressButton("Retry");

  expect(await screen.findByText("On the second page")).toBeOnTheScreen();
});

test("names the provider and the total with VAT of a customer's request", async () => {
  mockNotifications([
    buildNotification({
      kind: "billing_requested",
      role: "customer",
      amount: "1040.00",
      grossAmount: "1268.80",
    }),
  ]);

  await renderApp({ path: "/activity" });

  expect(await screen.findByText("Marco Ferri · Via Roma flat · Just now")).toBeOnTheScreen();
  expect(screen.getByText(/ · €1,268\.80$/)).toBeOnTheScreen();
});

test("marks all as read", async () => {
  const notification = buildNotification();
  mockNotifications([notification]);
  const readCalls = recordReadCalls();
  await renderApp({ path: "/activity" });
  const markAllButton = await screen.findByRole("button", { name: "Mark all as read" });
  mockNotifications([{ ...notification, readAt: OLD_TIMESTAMP }]);

  await pressElement(markAllButton);

  expect(await screen.findByText("You’re up to date")).toBeOnTheScreen();
  await waitFor(() => expect(readCalls).toEqual([{ createdBefore: notification.createdAt }]));
});

test("marks a pressed notification as read", async () => {
  const notification = buildNotification();
  mockNotifications([notification]);
  const readCalls = recordReadCalls();
  await renderApp({ path: "/activity" });

  await pressElement(await screen.findByText(notification.title));

  await waitFor(() => expect(readCalls).toEqual([{ ids: [notification.id] }]));
});

describe("pressing a notification", () => {
  const job = buildJob({ description: "Twelve modules" });
  const request = buildBillingRequest();
  const invoice = buildInvoice();

  test.each([
    { screenName: "job", target: { jobId: job.id }, expectedText: "Twelve modules" },
    {
      screenName: "request",
      target: { billingRequestId: request.id },
      expectedText: "Kitchen pendant lights",
    },
    { screenName: "invoice", target: { invoiceId: invoice.id }, expectedText: "Balcony lighting" },
  ])("opens its $screenName", async ({ target, expectedText }) => {
    server.use(
      http.get("/jobs/{job_id}", ({ response }) => response(200).json(job)),
      http.get("/billing-requests/{request_id}", ({ response }) => response(200).json(request)),
      http.get("/invoices/{invoice_id}", ({ response }) => response(200).json(invoice)),
    );
    const notification = buildNotification(target);
    mockNotifications([notification]);
    await renderApp({ path: "/activity" });

    await pressElement(await screen.findByText(notification.title));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
