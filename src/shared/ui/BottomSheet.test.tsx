import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { renderComponent } from "@test/renderComponent";

import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { Screen } from "./Screen";

const onClose = jest.fn();

function buildScreen(isSheetVisible: boolean) {
  return (
    <Screen>
      <AppText>Screen content</AppText>
      <BottomSheet visible={isSheetVisible} title="Options" onClose={onClose}>
        <AppText>Sheet content</AppText>
      </BottomSheet>
    </Screen>
  );
}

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

it("calls onClose for Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await renderComponent(buildScreen(true));
  const handleBackPress = addEventListener.mock.lastCall?.[1];

  await act(async () => handleBackPress?.({ type: "hardwareBackPress", timeStamp: 0 }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
