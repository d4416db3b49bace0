import { screen, waitFor } from "@testing-library/react-native";

import type { MemberRead } from "@/shared/api/schema.generated";
import { createDeferred } from "@test/createDeferred";
import { pressButton, pressElement } from "@test/interactions";
import {
  ACTIVE_MEMBER,
  FAILED_INVITE_MEMBER,
  INVITED_MEMBER,
  mockMembers,
  openMemberSheet,
  renderMembersScreen,
  selectMemberAction,
} from "@test/members";
import { buildErrorResponse, http, server } from "@test/server";

function recordUpdates() {
  const requestBodies: unknown[] = [];
  server.use(
    http.patch("/members/{member_id}", async ({ request, response }) => {
      const body = await request.json();
      const updatedMember = { ...ACTIVE_MEMBER, ...body };
      requestBodies.push(body);
      mockMembers(updatedMember);
      return response(200).json(updatedMember);
    }),
  );
  return requestBodies;
}

describe("Can approve", () => {
  it("is turned off in the member's sheet", async () => {
    const requestBodies = recordUpdates();
    await renderMembersScreen(ACTIVE_MEMBER);
    await openMemberSheet("Giulia Conti");

    await pressElement(screen.getByRole("switch", { name: "Can approve", checked: true }));

    await screen.findByRole("switch", { name: "Can approve", checked: false });
    await waitFor(() => expect(requestBodies).toEqual([{ canApprove: false }]));
  });

  it("is tagged in the list while off", async () => {
    await renderMembersScreen({ ...ACTIVE_MEMBER, canApprove: false }, INVITED_MEMBER);

    expect(screen.getAllByText("Can’t approve")).toHaveLength(1);
  });
});

describe("notification switch", () => {
  function getSwitch() {
    return screen.getByRole("switch", { name: "Notifications for Giulia Conti" });
  }

  it("disables an active member", async () => {
    const requestBodies = recordUpdates();
    await renderMembersScreen(ACTIVE_MEMBER);

    await pressElement(getSwitch());

    expect(await screen.findByText("Disabled")).toBeOnTheScreen();
    expect(requestBodies).toEqual([{ notificationsEnabled: false }]);
  });

  it("moves before the server responds", async () => {
    server.use(http.patch("/members/{member_id}", () => createDeferred().promise));
    await renderMembersScreen(ACTIVE_MEMBER);

    await pressElement(getSwitch());

    await waitFor(() => expect(getSwitch()).not.toBeChecked());
  });

  it("moves back after a server error", async () => {
    server.use(
      http.patch("/members/{member_id}", ({ response }) =>
        response.untyped(buildErrorResponse(500, "internal_error")),
      ),
    );
    await renderMembersScreen(ACTIVE_MEMBER);

    await pressElement(getSwitch());

    expect(await screen.findByText("Something went wrong on our side.")).toBeOnTheScreen();
    await waitFor(() => expect(getSwitch()).toBeChecked());
  });

  it("stores two taps in order when the first call is slow", async () => {
    const requestBodies = recordUpdates();
    const firstCallDelay = createDeferred();
    server.use(http.patch("/members/{member_id}", () => firstCallDelay.promise, { once: true }));
    await renderMembersScreen(ACTIVE_MEMBER);
    await pressElement(getSwitch());
    await pressElement(await screen.findByRole("switch", { checked: false }));
    await screen.findByRole("switch", { checked: true });

    firstCallDelay.resolve();

    await waitFor(() =>
      expect(requestBodies).toEqual([
        { notificationsEnabled: false },
        { notificationsEnabled: true },
      ]),
    );
  });
});

describe("sending an invite again", () => {
  function mockResend(updatedMember: MemberRead) {
    server.use(
      http.post("/members/{member_id}/resend-invite", ({ response }) => {
        mockMembers(updatedMember);
        return response(200).json(updatedMember);
      }),
    );
  }

  function failResend(failure: Response) {
    server.use(
      http.post("/members/{member_id}/resend-invite", ({ response }) => response.untyped(failure)),
    );
  }

  it("turns a failed invite into a sent one", async () => {
    mockResend(INVITED_MEMBER);
    await renderMembersScreen(FAILED_INVITE_MEMBER);

    await pressButton(/^Retry the invite/);

    expect(await screen.findByText("Invited")).toBeOnTheScreen();
  });

  it("names the cause in the row and in a toast when it fails again", async () => {
    mockResend({ ...FAILED_INVITE_MEMBER, inviteFailure: "recipient_refused" });
    await renderMembersScreen(FAILED_INVITE_MEMBER);

    await pressButton(/^Retry the invite/);

    await waitFor(() => expect(screen.getAllByText(/^This address was refused/)).toHaveLength(2));
    expect(screen.getByText("Invite not sent")).toBeOnTheScreen();
  });

  it("works from the sheet of an invited member", async () => {
    mockResend(INVITED_MEMBER);
    await renderMembersScreen(INVITED_MEMBER);

    await selectMemberAction("office@example.com", "Send invite again");

    expect(await screen.findByText("Invite sent")).toBeOnTheScreen();
  });

  it("is not offered for an active member", async () => {
    await renderMembersScreen(ACTIVE_MEMBER);

    await openMemberSheet("Giulia Conti");

    expect(await screen.findByText("Remove from project")).toBeOnTheScreen();
    expect(screen.queryByText("Send invite again")).not.toBeOnTheScreen();
  });

  it("names the daily limit", async () => {
    failResend(buildErrorResponse(429, "rate_limited"));
    await renderMembersScreen(INVITED_MEMBER);

    await selectMemberAction("office@example.com", "Send invite again");

    expect(await screen.findByText(/^You can send at most 100 invites a day/)).toBeOnTheScreen();
  });

  it("reloads a member who has joined meanwhile", async () => {
    failResend(buildErrorResponse(409, "invalid_state"));
    await renderMembersScreen(INVITED_MEMBER);
    mockMembers({ ...ACTIVE_MEMBER, id: INVITED_MEMBER.id });

    await selectMemberAction("office@example.com", "Send invite again");

    expect(await screen.findByRole("heading", { name: "Giulia Conti" })).toBeOnTheScreen();
  });
});

describe("removal", () => {
  function recordRemovals() {
    const removedIds: string[] = [];
    server.use(
      http.delete("/members/{member_id}", ({ params, response }) => {
        removedIds.push(params.member_id);
        mockMembers();
        return response(204).empty();
      }),
    );
    return removedIds;
  }

  it("removes an active member once confirmed", async () => {
    const removedIds = recordRemovals();
    await renderMembersScreen(ACTIVE_MEMBER);
    await selectMemberAction("Giulia Conti", "Remove from project");

    await pressButton("Remove member");

    expect(await screen.findByText("No members yet")).toBeOnTheScreen();
    expect(removedIds).toEqual([ACTIVE_MEMBER.id]);
  });

  it("withdraws an invite once confirmed", async () => {
    const removedIds = recordRemovals();
    await renderMembersScreen(INVITED_MEMBER);
    await selectMemberAction("office@example.com", "Withdraw invite");

    await pressButton("Withdraw invite");

    expect(await screen.findByText("Invite withdrawn")).toBeOnTheScreen();
    expect(removedIds).toEqual([INVITED_MEMBER.id]);
  });

  it("keeps the member when cancelled", async () => {
    const removedIds = recordRemovals();
    await renderMembersScreen(ACTIVE_MEMBER);
    await selectMemberAction("Giulia Conti", "Remove from project");

    await pressButton("Cancel");

    expect(await screen.findByText("Giulia Conti")).toBeOnTheScreen();
    expect(removedIds).toEqual([]);
  });
});
