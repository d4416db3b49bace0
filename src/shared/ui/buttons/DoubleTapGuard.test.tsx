import { act, screen } from "@testing-library/react-native";

import { renderComponent } from "@test/renderComponent";

import { AppButton } from "./AppButton";
import { DoubleTapGuard } from "./DoubleTapGuard";

function buildGuardedButton(label: string) {
  return (
    <DoubleTapGuard stateKey={label}>
      <AppButton label={label} onPress={jest.fn()} />
    </DoubleTapGuard>
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  await renderComponent(buildGuardedButton("Mark as done"));
});

afterEach(() => jest.useRealTimers());

it("leaves the first button enabled", () => {
  expect(screen.getByRole("button")).toBeEnabled();
});

it("disables a replacement for 500 ms", async () => {
  await screen.rerenderAsync(buildGuardedButton("Reopen"));
  expect(screen.getByRole("button")).toBeDisabled();

  act(() => jest.advanceTimersByTime(500));

  expect(screen.getByRole("button")).toBeEnabled();
});
