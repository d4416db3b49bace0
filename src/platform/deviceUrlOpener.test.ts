import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { deviceUrlOpener } from "./deviceUrlOpener";

jest.mock("expo-web-browser", () => ({
  getCustomTabsSupportingBrowsersAsync: async () => ({ browserPackages: ["org.mozilla.firefox"] }),
  openBrowserAsync: jest.fn(),
}));

it("names an installed browser on Android only, also when none is preferred", async () => {
  await deviceUrlOpener.openInBrowser("https://example.com/portal/jobs/1");

  expect(openBrowserAsync).toHaveBeenCalledWith(expect.any(String), {
    browserPackage: Platform.select({ android: "org.mozilla.firefox" }),
  });
});
