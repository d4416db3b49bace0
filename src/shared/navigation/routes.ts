import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

/** The list behind each Home tile, the customer's jobs to accept, and search. */
export const JOB_LIST_KINDS = [
  "highPriority",
  "todo",
  "uninvoiced",
  "doneToday",
  "doneWeek",
  "doneMonth",
  "doneYear",
  "awaitingAnswer",
  "search",
] as const;

export type JobListKind = (typeof JOB_LIST_KINDS)[number];

export type AuthStackParamList = {
  SignIn: undefined;
  VerifyCode: undefined;
};

export type TabParamList = {
  Home: undefined;
  Invoicing: { section?: "requests" | "invoices"; projectId?: string } | undefined;
  Activity: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProjectFeed: { projectId: string };
  Members: { projectId: string };
  JobEditor: { projectId: string; jobId?: string; draftId?: string; sourceJobId?: string };
  JobDetail: { jobId: string; focusComposer?: boolean; opensAtEnd?: boolean };
  JobList: { kind: JobListKind; projectId?: string };
  InvoicingChecklist: { projectId: string; billingRequestId?: string; jobId?: string };
  BulkRequest: undefined;
  BulkRequestJobs: { projectId: string };
  BillingRequest: { billingRequestId: string };
  ProjectInvoices: { projectId: string };
  InvoiceDetail: { invoiceId: string };
  Outbox: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
