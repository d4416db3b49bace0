import { noop } from "@tanstack/react-query";
import { getLocales } from "expo-localization";

import { i18n } from "@/shared/i18n/i18n";
import { buildUser } from "@test/factories";
import { createFakeServices } from "@test/fakes/createFakeServices";

import { endSession, restoreSession, startSession, useSessionStore } from "./sessionStore";

it("endSession aborts the calls that started before the app was remounted", async () => {
  const services = createFakeServices();
  await startSession(services, "token", buildUser());
  const { session } = useSessionStore.getState();
  await restoreSession(services.tokenStore);

  await endSession(services);

  expect(session?.signal.aborted).toBe(true);
});

it("restoreSession applies the phone's language when the token cannot be read", async () => {
  const { tokenStore } = createFakeServices();
  jest.spyOn(tokenStore, "readToken").mockRejectedValue(new Error("Keystore is unavailable"));
  jest.mocked(getLocales).mockReturnValueOnce([{ ...getLocales()[0], languageCode: "it" }]);

  await restoreSession(tokenStore).catch(noop);

  expect(i18n.language).toBe("it");
});
