import { renderAsync, screen } from "@testing-library/react-native";

import { AppText } from "@/shared/ui";
import { createFakeServices } from "@test/fakes/createFakeServices";
import { pressButton } from "@test/interactions";

import { AppProviders } from "./providers/AppProviders";

const RENDER_ERROR = new Error("Render failed");

let shouldThrow: boolean;

function FailingScreen() {
  if (shouldThrow) throw RENDER_ERROR;
  return <AppText>Recovered</AppText>;
}

async function renderFailingScreen() {
  const services = createFakeServices();
  await renderAsync(
    <AppProviders services={services}>
      <FailingScreen />
    </AppProviders>,
  );
  return services;
}

beforeEach(() => {
  shouldThrow = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation();
});

it("reports a render error", async () => {
  const services = await renderFailingScreen();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

it("renders the app again after Start again", async () => {
  await renderFailingScreen();
  shouldThrow = false;

  await pressButton("Start again");

  expect(await screen.findByText("Recovered")).toBeOnTheScreen();
});
