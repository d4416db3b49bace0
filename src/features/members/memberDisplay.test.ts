import { buildMember } from "@test/factories";

import { getMemberDisplayStatus } from "./memberDisplay";

it.each([
  [{ status: "active" }, "active"],
  [{ status: "active", notificationsEnabled: false }, "disabled"],
  [{ status: "invited" }, "invited"],
  [{ status: "invited", notificationsEnabled: false }, "invited"],
  [{ status: "invited", inviteFailed: true }, "inviteFailed"],
] as const)("a member with %j has the display status %s", (fields, expectedStatus) => {
  expect(getMemberDisplayStatus(buildMember(fields))).toBe(expectedStatus);
});
