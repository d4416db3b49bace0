import type { UserRead } from "@/shared/api/schema.generated";

export type Language = UserRead["language"];

export function toSupportedLanguage(languageCode: string | null): Language {
  return languageCode === "it" ? "it" : "en";
}
