import type { Tone } from "@/shared/theme";

const AVATAR_TONES: Tone[] = ["primary", "info", "warning", "success"];

/** Returns the first letter or digit of the first two words of `name`, or "?" if it has none. */
export function getInitials(name: string): string {
  const initials = name.split(/[\s._]+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join("").toUpperCase() || "?";
}

/** Returns the same tone for the same `name` on every screen. */
export function getAvatarTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? "primary";
}
