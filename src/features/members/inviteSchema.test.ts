import { i18n } from "@/shared/i18n/i18n";
import { buildMember } from "@test/factories";

import { buildInviteSchema } from "./inviteSchema";

const invitee = buildMember({ email: "office@example.com", status: "invited", user: null });
const schema = buildInviteSchema(i18n.t, "user@example.com", [
  invitee,
  buildMember({ email: "giulia@example.com" }),
]);

it.each([
  ["", "Enter an email address such as name@example.com."],
  ["giulia@", "Enter an email address such as name@example.com."],
  ["User@Example.com", "This is your own address. Enter your customer’s."],
  ["giulia@example.com", "This person is already in the project."],
  ["office@example.com", "Already invited. You can send the invite again from the list below."],
])("refuses email=%j with %j", (email, expectedMessage) => {
  expect(schema.safeParse({ email }).error?.issues).toMatchObject([{ message: expectedMessage }]);
});
