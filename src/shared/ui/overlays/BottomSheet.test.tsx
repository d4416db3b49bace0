import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { type PanGesture, State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { renderComponent } from "@test/renderComponent";

import { BottomSheet } from "./BottomSheet";
import { AppText } from "../base/AppText";
import { Screen } from "../layout/Screen";

const onClose = jest.fn();

function buildScreen(isSheetVisible: boolean, sheetText = "Sheet content") {
  return (
    <Screen>
      <AppText>Screen content</AppText>
      <BottomSheet visible={isSheetVisible} title="Options" onClose={onClose}>
        <AppText>{sheetText}</AppText>
      </BottomSheet>
    </Screen>
  );
}

async function dragSheet(release: { translationY: number; velocityY: number }) {
  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId("sheet-drag"), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, ...release },
    ]),
  );
}

afterEach(() => {
  jest.replaceProperty(Platform, "OS", "ios");
  jest.useRealTimers();
});

it("hides the screen from assistive technology while it is open", async () => {
  await renderComponent(buildScreen(true));

  expect(screen.getByText("Sheet content")).toBeOnTheScreen();
  expect(screen.queryByText("Screen content")).not.toBeOnTheScreen();
});

it("exposes the screen again after closing", async () => {
  await renderComponent(buildScreen(true));

  await screen.rerenderAsync(buildScreen(false));

  expect(screen.getByText("Screen content")).toBeOnTheScreen();
});

it("keeps its last content during the closing transition", async () => {
  jest.useFakeTimers();
  await renderComponent(buildScreen(true, "3 jobs"));

  await screen.rerenderAsync(buildScreen(false, "0 jobs"));

  expect(screen.getByText("3 jobs", { includeHiddenElements: true })).toBeOnTheScreen();
});

it("unmounts its content after the closing transition", async () => {
  await renderComponent(buildScreen(true));

  await screen.rerenderAsync(buildScreen(false));

  await waitFor(() =>
    expect(
      screen.queryByText("Sheet content", { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
});

it.each([
  { name: "long", translationY: 150, velocityY: 0 },
  { name: "fast", translationY: 30, velocityY: 1200 },
])("calls onClose after a $name downward drag", async ({ translationY, velocityY }) => {
  await renderComponent(buildScreen(true));

  await dragSheet({ translationY, velocityY });

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("stays open after a short, slow drag", async () => {
  await renderComponent(buildScreen(true));

  await dragSheet({ translationY: 30, velocityY: 100 });

  expect(onClose).not.toHaveBeenCalled();
});

it("calls onClose for a press on the scrim", async () => {
  await renderComponent(buildScreen(true));

  fireEvent.press(screen.getByRole("button", { name: "Dismiss" }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("calls onClose for Android's back button", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await renderComponent(buildScreen(true));
  const handleBackPress = addEventListener.mock.lastCall?.[1];

  await act(async () => handleBackPress?.({ type: "hardwareBackPress", timeStamp: 0 }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
