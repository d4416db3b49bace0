import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderComponent } from "@test/renderComponent";

import { Toast } from "./Toast";
import { showToast } from "./toastStore";

const retryAction = { label: "Retry", onPress: jest.fn() };

beforeEach(async () => {
  jest.useFakeTimers();
  await renderComponent(<Toast />);
});

afterEach(() => jest.useRealTimers());

it("disappears after 4 seconds", () => {
  act(() => showToast({ message: "Saved" }));

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText("Saved")).not.toBeOnTheScreen();
});

it("stays longer when it has an action", () => {
  act(() => showToast({ message: "Failed", action: retryAction }));

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.getByText("Failed")).toBeOnTheScreen();
});

it("runs its action and closes", () => {
  act(() => showToast({ message: "Failed", action: retryAction }));

  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(retryAction.onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Failed")).not.toBeOnTheScreen();
});
