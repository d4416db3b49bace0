import { setTimeout as waitForTimeout } from "node:timers/promises";

import { act, screen, waitFor } from "@testing-library/react-native";

import { BATCH_WINDOW_MS } from "@/shared/api/refreshScheduler";
import { buildBillingRequest, buildInvoice, buildNotification } from "@test/factories";
import { pressElement } from "@test/interactions";
import {
  firePushMessage,
  mockNotifications,
  recordReadCalls,
  renderRegisteredApp,
  setAppState,
} from "@test/notifications";
import { restartApp, setOnline } from "@test/renderApp";
import { http, server } from "@test/server";

const invoice = buildInvoice();
const request = buildBillingRequest();

beforeEach(() => {
  server.use(
    http.get("/invoices/{invoice_id}", ({ response }) => response(200).json(invoice)),
    http.get("/billing-requests/{request_id}", ({ response }) => response(200).json(request)),
  );
});

test.each([
  { screenName: "invoice", path: `/invoices/${invoice.id}`, filter: { invoiceId: invoice.id } },
  {
    screenName: "request",
    path: `/billing-requests/${request.id}`,
    filter: { billingRequestId: request.id },
  },
])("opening the $screenName marks its notifications read", async ({ path, filter }) => {
  mockNotifications([buildNotification(filter)]);
  const readCalls = recordReadCalls();

  await renderRegisteredApp({ path });

  await waitFor(() => expect(readCalls).toMatchObject([filter]));
});

test("opening an invoice marks it when unread notifications lie beyond the loaded pages", async () => {
  mockNotifications([buildNotification()], 30);
  const readCalls = recordReadCalls();

  await renderRegisteredApp({ path: `/invoices/${invoice.id}` });

  await waitFor(() => expect(readCalls).toMatchObject([{ invoiceId: invoice.id }]));
});

test("a notification that arrives for the open invoice is marked read", async () => {
  const readCalls = recordReadCalls();
  const services = await renderRegisteredApp({ path: `/invoices/${invoice.id}` });
  await screen.findAllByText(invoice.externalNumber);
  const notification = buildNotification({ invoiceId: invoice.id });
  mockNotifications([notification]);

  await firePushMessage(services, { type: "push", notification });

  await waitFor(() => expect(readCalls).toMatchObject([{ invoiceId: invoice.id }]));
});

test("a notification for the open invoice stays unread while the app is in the background", async () => {
  const readCalls = recordReadCalls();
  const services = await renderRegisteredApp({ path: `/invoices/${invoice.id}` });
  await screen.findAllByText(invoice.externalNumber);
  await setAppState("background");
  const notification = buildNotification({ invoiceId: invoice.id });
  mockNotifications([notification]);

  await firePushMessage(services, { type: "push", notification });

  await act(() => waitForTimeout(3 * BATCH_WINDOW_MS));
  expect(readCalls).toEqual([]);
});

test("reading offline marks only what was loaded, after a restart and a reconnect", async () => {
  const notification = buildNotification();
  mockNotifications([notification]);
  const readCalls = recordReadCalls();
  const services = await renderRegisteredApp({ path: "/activity" });
  const markAllButton = await screen.findByRole("button", { name: /^Mark all/ });
  await setOnline(services, false);
  await pressElement(markAllButton);
  await restartApp(services);

  await setOnline(services, true);

  await waitFor(() => expect(readCalls).toEqual([{ createdBefore: notification.createdAt }]));
});
