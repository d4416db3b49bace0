import { fireEventAsync, screen } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import type { MemberRead } from "@/shared/api/schema.generated";
import { createDeferred } from "@test/createDeferred";
import { fillField, pressButton } from "@test/interactions";
import {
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
  await fillField("Invite a customer", email);
  await pressButton("Send invite");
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

    expect(
      await screen.findByLabelText("Options for office@example.com, Invited"),
    ).toBeOnTheScreen();
    expect(getEmailField()).toHaveDisplayValue("");
  });

  it("offers Retry when its email could not be sent", async () => {
    recordInvites(FAILED_INVITE_MEMBER);
    await renderMembersScreen();

    await submitInvite("office@example.com");

    expect(await screen.findByRole("button", { name: /^Retry the invite/ })).toBeOnTheScreen();
    expect(screen.getByText("Invite not sent")).toBeOnTheScreen();
  });

  it("is reported as sent after a lost response", async () => {
    await renderMembersScreen();
    mockMembers(INVITED_MEMBER);
    failNextInvite(buildErrorResponse(409, "already_member"));
    failNextInvite(HttpResponse.error());

    await submitInvite(INVITED_MEMBER.email);

    expect(await screen.findByText("Invite sent")).toBeOnTheScreen();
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
  it("is explained below the field before it is sent", async () => {
    await renderMembersScreen(INVITED_MEMBER);

    await submitInvite(INVITED_MEMBER.email);

    expect(await screen.findByRole("alert")).toHaveTextContent(/^Already invited/);
  });

  it("keeps its address in the field", async () => {
    failNextInvite(buildErrorResponse(409, "member_limit_reached"));
    await renderMembersScreen();

    await submitInvite("giulia@example.com");

    expect(await screen.findByRole("alert")).toHaveTextContent(/at most 100 members/);
    expect(getEmailField()).toHaveDisplayValue("giulia@example.com");
  });

  it("keeps the server's reason when the field loses focus", async () => {
    failNextInvite(buildErrorResponse(409, "already_member"));
    await renderMembersScreen();
    await submitInvite("giulia@example.com");
    await screen.findByRole("alert");

    await fireEventAsync(getEmailField(), "blur");

    expect(screen.getByText("This person is already in the project.")).toBeOnTheScreen();
  });

  it("is sent with the corrected address by the toast's Retry", async () => {
    const requestBodies = recordInvites(INVITED_MEMBER);
    failNextInvite(buildErrorResponse(500, "internal_error"));
    await renderMembersScreen();
    await submitInvite("ofice@example.com");
    await screen.findByRole("button", { name: "Retry" });
    await fillField("Invite a customer", "office@example.com");

    await pressButton("Retry");

    await screen.findByText("Invite sent");
    expect(requestBodies).toEqual([{ email: "office@example.com" }]);
  });
});
