import type { LinkingOptions } from "@react-navigation/native";
import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

import { JOB_LIST_KINDS, type RootStackParamList } from "@/shared/navigation/routes";

/**
 * expo-linking keeps the latest URL, so a link that arrives while signed out opens after sign-in.
 * Clearing it keeps the link from opening again for the next session or after a crash.
 */
function consumeLatestUrl(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

function subscribeToUrls(listener: (url: string) => void): () => void {
  const subscription = addEventListener("url", ({ url }) => {
    clearInitialURL();
    listener(url);
  });
  return () => subscription.remove();
}

export const linking: LinkingOptions<RootStackParamList> = {
  // The system delivers only the https links that app.config.ts declares.
  prefixes: ["benestare://", "https://*"],
  getInitialURL: consumeLatestUrl,
  subscribe: subscribeToUrls,
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: { Home: "", Invoicing: "invoicing", Activity: "activity", Settings: "settings" },
      },
      ProjectFeed: "projects/:projectId",
      Members: "projects/:projectId/members",
      JobEditor: "projects/:projectId/job-editor/:jobId?",
      InvoicingChecklist: "projects/:projectId/checklist",
      ProjectInvoices: "projects/:projectId/invoices",
      JobDetail: { path: "jobs/:jobId", alias: ["portal/jobs/:jobId"] },
      JobList: `job-list/:kind(${JOB_LIST_KINDS.join("|")})`,
      BillingRequest: {
        path: "billing-requests/:billingRequestId",
        alias: ["portal/billing-requests/:billingRequestId"],
      },
      BulkRequest: "bulk-request",
      BulkRequestJobs: "bulk-request/:projectId",
      InvoiceDetail: "invoices/:invoiceId",
      Outbox: "not-sent",
    },
  },
};
