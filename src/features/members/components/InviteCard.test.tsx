import { fireEventAsync, screen, userEvent } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import type { MemberRead } from "@/shared/api/schema.generated";
import { createDeferred } from "@test/createDeferred";
import {
  ACTIVE_MEMBER,
  FAILED_INVITE_MEMBER,
  INVITED_MEMBER,
  mockMembers,
  renderMembersScreen,
} from "@test/members";
import { buildErrorResponse, http, server } from "@test/server";

function recordInvites(createdMember: MemberRead) {
  const requestBodies: unknown[] = [];
  server.use(
    http.post("/projects/{project_id}/members", async ({ request, response }) => {
      requestBodies.push(await request.json());
      mockMembers(createdMember);
      return response(201).json(createdMember);
    }),
  );
  return requestBodies;
}

function failNextInvite(failure: Response) {
  server.use(
    http.post("/projects/{project_id}/members", ({ response }) => response.untyped(failure), {
      once: true,
    }),
  );
}

function getEmailField() {
  return screen.getByLabelText("Invite a customer");
}

async function submitInvite(email: string) {
  await userEvent.paste(getEmailField(), email);
  await userEvent.press(screen.getByRole("button", { name: "Send invite" }));
}

describe("an accepted invite", () => {
  it("is sent with the address trimmed and lowercased", async () => {
    const requestBodies = recordInvites(INVITED_MEMBER);
    await renderMembersScreen();

    await submitInvite(" Office@Example.com ");

    expect(await screen.findByText("Invite sent")).toBeOnTheScreen();
    expect(requestBodies).toEqual([{ email: "office@example.com" }]);
  });

  it("moves the address from the field to the list", async () => {
    recordInvites(INVITED_MEMBER);
    await renderMembersScreen();

    await submitInvite("office@example.com");

    expect(await screen.findByLabelText("Options for office@example.com")).toBeOnTheScreen();
    expect(getEmailField()).toHaveDisplayValue("");
  });

  it("offers Retry when its email could not be sent", async () => {
    recordInvites(FAILED_INVITE_MEMBER);
    await renderMembersScreen();

    await submitInvite("office@example.com");

    expect(await screen.findByRole("button", { name: /^Retry the invite/ })).toBeOnTheScreen();
    expect(screen.getByText("We couldn’t send the invite email.")).toBeOnTheScreen();
  });

  it("is sent once when the keyboard submits it again", async () => {
    const requestBodies = recordInvites(INVITED_MEMBER);
    const responseDelay = createDeferred();
    server.use(http.post("/projects/{project_id}/members", () => responseDelay.promise));
    await renderMembersScreen();
    await submitInvite("office@example.com");
    await screen.findByRole("button", { name: "Send invite", busy: true });

    await fireEventAsync(getEmailField(), "submitEditing");
    responseDelay.resolve();

    expect(await screen.findByText("Invite sent")).toBeOnTheScreen();
    expect(requestBodies).toHaveLength(1);
  });
});

describe("a refused invite", () => {
  it.each([
    ["", "Enter an email address such as name@example.com."],
    ["giulia@", "Enter an email address such as name@example.com."],
    ["User@Example.com", "This is your own address. Enter your customer’s."],
    ["office@example.com", "Already invited. You can send the invite again from the list below."],
  ])("explains why '%s' is not sent", async (email, expectedMessage) => {
    await renderMembersScreen(INVITED_MEMBER);

    await submitInvite(email);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    ["already_member", 409, "This person is already in the project."],
    ["member_limit_reached", 409, "A project can have at most 100 members."],
    ["validation_failed", 422, "Enter an email address such as name@example.com."],
    ["rate_limited", 429, "You can send at most 100 invites a day. Try again later."],
    ["internal_error", 500, "Something went wrong on our side."],
  ] as const)("explains %s and keeps the address", async (code, status, expectedMessage) => {
    failNextInvite(buildErrorResponse(status, code));
    await renderMembersScreen(ACTIVE_MEMBER);

    await submitInvite("giulia@example.com");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getEmailField()).toHaveDisplayValue("giulia@example.com");
  });

  it("says when the daily limit ends", async () => {
    failNextInvite(buildErrorResponse(429, "rate_limited", { "Retry-After": "10800" }));
    await renderMembersScreen();

    await submitInvite("office@example.com");

    expect(await screen.findByText(/a day\. Try again in 3 hours\.$/)).toBeOnTheScreen();
  });

  it("keeps the server's reason when the field loses focus", async () => {
    failNextInvite(buildErrorResponse(409, "already_member"));
    await renderMembersScreen(ACTIVE_MEMBER);
    await submitInvite("giulia@example.com");
    await screen.findByRole("alert");

    await fireEventAsync(getEmailField(), "blur");

    expect(screen.getByText("This person is already in the project.")).toBeOnTheScreen();
  });

  it("loses the toast's Retry when the address is edited", async () => {
    failNextInvite(HttpResponse.error());
    await renderMembersScreen();
    await submitInvite("ofice@example.com");
    await screen.findByRole("button", { name: "Retry" });

    await fireEventAsync.changeText(getEmailField(), "office@example.com");

    expect(screen.queryByRole("button", { name: "Retry" })).not.toBeOnTheScreen();
  });

  it("is sent by the toast's Retry after a network error", async () => {
    recordInvites(INVITED_MEMBER);
    failNextInvite(HttpResponse.error());
    await renderMembersScreen();
    await submitInvite("office@example.com");

    await userEvent.press(await screen.findByRole("button", { name: "Retry" }));

    expect(await screen.findByText("Invite sent")).toBeOnTheScreen();
  });
});
