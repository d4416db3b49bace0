import { screen, userEvent } from "@testing-library/react-native";

import { renderComponent } from "@test/renderComponent";

import { AppButton } from "./AppButton";

it("ignores a press while loading", async () => {
  const onPress = jest.fn();
  await renderComponent(<AppButton label="Save" loading onPress={onPress} />);

  await userEvent.press(screen.getByRole("button", { name: "Save", busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

it.each([
  { requiresConnection: true, isOnline: false, disabled: true },
  { requiresConnection: true, isOnline: true, disabled: false },
  { requiresConnection: false, isOnline: false, disabled: false },
])(
  "has disabled=$disabled with requiresConnection=$requiresConnection and isOnline=$isOnline",
  async ({ requiresConnection, isOnline, disabled }) => {
    await renderComponent(
      <AppButton label="Save" requiresConnection={requiresConnection} onPress={jest.fn()} />,
      { isOnline },
    );

    expect(screen.getByRole("button", { name: "Save", disabled })).toBeOnTheScreen();
  },
);
