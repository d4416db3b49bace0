import type { LinkingOptions } from "@react-navigation/native";

import { JOB_LIST_KINDS, type RootStackParamList } from "@/shared/navigation/routes";

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ["benestare://"],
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
      JobDetail: "jobs/:jobId",
      JobList: `job-list/:kind(${JOB_LIST_KINDS.join("|")})`,
      BillingRequest: "billing-requests/:billingRequestId",
      InvoiceDetail: "invoices/:invoiceId",
    },
  },
};
