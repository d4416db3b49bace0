import { act, fireEvent, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { showToast } from "@/shared/toast/toastStore";
import { renderComponent } from "@test/renderComponent";

import { ConfirmDialog } from "./ConfirmDialog";
import { Toast } from "./Toast";
import { AppButton } from "../buttons/AppButton";

const retryAction = { label: "Retry", onPress: jest.fn() };

const dialog = (
  <ConfirmDialog
    visible
    title="Delete?"
    message="This is permanent."
    confirmLabel="Delete"
    onConfirm={jest.fn()}
    onCancel={jest.fn()}
  />
);

function renderBesideToast(element: ReactElement) {
  return screen.rerenderAsync(
    <>
      {element}
      <Toast />
    </>,
  );
}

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

it.each(["Cancel", "Dismiss"])(
  "removes its action when a dialog is closed with %s",
  async (name) => {
    await renderBesideToast(dialog);
    act(() => showToast({ message: "Failed", action: retryAction }));

    fireEvent.press(screen.getByRole("button", { name }));

    expect(screen.queryByRole("button", { name: "Retry" })).not.toBeOnTheScreen();
  },
);

it("offers the action of a toast that a press shows", async () => {
  await renderBesideToast(
    <AppButton
      label="Save"
      onPress={() => showToast({ message: "Failed", action: retryAction })}
    />,
  );

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("disappears when a dialog opens", async () => {
  act(() => showToast({ message: "Saved" }));

  await renderBesideToast(dialog);

  expect(screen.queryByText("Saved")).not.toBeOnTheScreen();
});
