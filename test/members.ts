import { screen } from "@testing-library/react-native";

import type { MemberRead } from "@/shared/api/schema.generated";

import { buildMember, buildProject } from "./factories";
import { pressButton } from "./interactions";
import { mockProjects } from "./mockProjects";
import { renderApp } from "./renderApp";
import { http, server } from "./server";

export const PROJECT = buildProject();
export const MEMBERS_PATH = `/projects/${PROJECT.id}/members`;

export const ACTIVE_MEMBER = buildMember({ projectId: PROJECT.id, email: "giulia@example.com" });
export const INVITED_MEMBER = buildMember({
  projectId: PROJECT.id,
  email: "office@example.com",
  user: null,
  status: "invited",
});
export const FAILED_INVITE_MEMBER = buildMember({
  ...INVITED_MEMBER,
  inviteFailed: true,
  inviteFailure: "mail_unavailable",
});

export function mockMembers(...members: MemberRead[]) {
  server.use(
    http.get("/projects/{project_id}/members", ({ response }) => response(200).json(members)),
  );
}

/** Opens the Members screen of `PROJECT` and waits until `members` have loaded. */
export async function renderMembersScreen(...members: MemberRead[]) {
  mockProjects(PROJECT);
  mockMembers(...members);
  const services = await renderApp({ path: MEMBERS_PATH });
  await screen.findByLabelText("Invite a customer");
  return services;
}

export function openMemberSheet(memberName: string) {
  return pressButton(new RegExp(`^Options for ${memberName},`));
}

export async function selectMemberAction(memberName: string, actionName: string) {
  await openMemberSheet(memberName);
  await pressButton(actionName);
}
