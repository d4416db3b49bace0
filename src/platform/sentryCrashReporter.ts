import * as Sentry from "@sentry/react-native";

import type { CrashReporter } from "@/shared/services/AppServices";

/** Keeps an error's type and stack. Its message and context can hold text that users typed. */
export function removeUserData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({ ...exception, value: undefined }));
  return {
    ...event,
    exception: { values },
    message: undefined,
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
    user: undefined,
  };
}

/** Starts Sentry when `dsn` is set. Without it, `captureException` sends nothing. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    // Breadcrumbs would record URLs with search text, and native crashes bypass `beforeSend`.
    Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: removeUserData });
  }
  return { reportError: (error) => void Sentry.captureException(error) };
}
