import Constants from "expo-constants";
import { z } from "zod";

const extraSchema = z.object({
  apiUrl: z.url(),
  publicUrl: z.url(),
  privacyPolicyUrl: z.url(),
  supportEmail: z.email(),
  sentryDsn: z.url().optional(),
});

export type AppConfig = z.infer<typeof extraSchema>;

/** Reads the values that app.config.ts took from the build's environment. */
export function readAppConfig(): AppConfig {
  return extraSchema.parse(Constants.expoConfig?.extra);
}

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? "";
}
