import * as Sentry from "@sentry/react-native";

import { createSentryCrashReporter, removeUserData } from "./sentryCrashReporter";

jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));

it("does not start Sentry without a DSN", () => {
  createSentryCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it("starts Sentry with the DSN and the filter for user data", () => {
  const dsn = "https://key@sentry.example.com/1";

  createSentryCrashReporter(dsn);

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ dsn, beforeSend: removeUserData }),
  );
});

it("keeps only the type and stack of an error", () => {
  const stacktrace = { frames: [{ function: "JobCard" }] };

  const event = removeUserData({
    type: undefined,
    exception: { values: [{ type: "TypeError", value: "Replace the fuse box", stacktrace }] },
    user: { email: "mario@example.com" },
    request: { headers: { Authorization: "Bearer abc" } },
    breadcrumbs: [{ message: "GET /jobs?query=fuse" }],
  });

  expect(event).toEqual({ exception: { values: [{ type: "TypeError", stacktrace }] } });
});
