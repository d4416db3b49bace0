import type { MemberRead } from "@/shared/api/schema.generated";

export type MemberDisplayStatus = "active" | "disabled" | "invited" | "inviteFailed";

export function getMemberDisplayStatus(member: MemberRead): MemberDisplayStatus {
  if (member.status === "invited") return member.inviteFailed ? "inviteFailed" : "invited";
  return member.notificationsEnabled ? "active" : "disabled";
}

/** Returns the email address for a member who has not joined yet. */
export function getMemberName(member: MemberRead): string {
  return member.user?.displayName ?? member.email;
}

/** An invite is withdrawn, and an active member is removed. */
export function getRemovalTextKey(member: MemberRead): "members.withdraw" | "members.remove" {
  return member.status === "invited" ? "members.withdraw" : "members.remove";
}
