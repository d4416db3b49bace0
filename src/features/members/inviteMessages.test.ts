import { ApiError } from "@/shared/api/ApiError";

import { getInviteErrorMessage } from "./inviteMessages";

it.each([
  ["already_member", null, "This person is already in the project."],
  ["validation_failed", null, "Enter an email address such as name@example.com."],
  ["rate_limited", null, "You can send at most 100 invites a day. Try again later."],
  ["rate_limited", 10_800, "You can send at most 100 invites a day. Try again in 3 hours."],
] as const)("explains code=%s with retryAfterSeconds=%s", (code, retryAfterSeconds, expected) => {
  expect(getInviteErrorMessage(new ApiError(code, "", { retryAfterSeconds }))).toBe(expected);
});
