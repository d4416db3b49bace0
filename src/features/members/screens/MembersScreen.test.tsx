import { screen } from "@testing-library/react-native";

import { createDeferred } from "@test/createDeferred";
import { pressElement } from "@test/interactions";
import {
  ACTIVE_MEMBER,
  FAILED_INVITE_MEMBER,
  INVITED_MEMBER,
  MEMBERS_PATH,
  mockMembers,
  PROJECT,
  renderMembersScreen,
} from "@test/members";
import { mockProjects } from "@test/mockProjects";
import { fireProjectChange } from "@test/notifications";
import { renderApp, setOnline } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";

function failMemberList(failure: Response) {
  mockProjects(PROJECT);
  server.use(
    http.get("/projects/{project_id}/members", ({ response }) => response.untyped(failure.clone())),
  );
}

describe("member list", () => {
  it("shows the name and the address of an active member", async () => {
    await renderMembersScreen(ACTIVE_MEMBER);

    expect(screen.getByText("Giulia Conti")).toBeOnTheScreen();
    expect(screen.getByText("giulia@example.com")).toBeOnTheScreen();
  });

  it("counts invited and active members", async () => {
    await renderMembersScreen(ACTIVE_MEMBER, INVITED_MEMBER);

    expect(screen.getByRole("heading", { name: "2 members" })).toBeOnTheScreen();
  });

  it("says what to do when it is empty", async () => {
    await renderMembersScreen();

    expect(screen.getByText(/^Enter your customer’s email above/)).toBeOnTheScreen();
  });

  it("updates by itself when an invited customer joins", async () => {
    const services = await renderMembersScreen(INVITED_MEMBER);
    mockMembers({ ...ACTIVE_MEMBER, id: INVITED_MEMBER.id });

    await fireProjectChange(services, PROJECT.id);

    expect(await screen.findByText("Active")).toBeOnTheScreen();
  });
});

describe("without data", () => {
  it("shows a skeleton while loading", async () => {
    mockProjects(PROJECT);
    server.use(http.get("/projects/{project_id}/members", () => createDeferred().promise));

    await renderApp({ path: MEMBERS_PATH });

    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("loads the members on Retry after a server error", async () => {
    failMemberList(buildErrorResponse(500, "internal_error"));
    await renderApp({ path: MEMBERS_PATH });
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    mockMembers(ACTIVE_MEMBER);

    await pressElement(retryButton);

    expect(await screen.findByText("Giulia Conti")).toBeOnTheScreen();
  });

  it("shows a customer the refusal instead of the invite form", async () => {
    failMemberList(buildErrorResponse(403, "forbidden"));

    await renderApp({ path: MEMBERS_PATH });

    expect(await screen.findByText(/^Your role in this project/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Invite a customer")).not.toBeOnTheScreen();
  });
});

describe("offline", () => {
  it("disables every control that calls the server", async () => {
    const services = await renderMembersScreen(FAILED_INVITE_MEMBER);

    await setOnline(services, false);

    expect(screen.getByRole("button", { name: "Send invite" })).toBeDisabled();
    expect(screen.getByRole("button", { name: /^Retry the invite/ })).toBeDisabled();
    expect(screen.getByRole("switch")).toBeDisabled();
  });

  it("says why the members cannot be changed", async () => {
    const services = await renderMembersScreen(ACTIVE_MEMBER);

    await setOnline(services, false);

    expect(screen.getByText("You need a connection to manage members.")).toBeOnTheScreen();
  });
});
