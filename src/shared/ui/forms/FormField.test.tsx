import { screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { renderComponent } from "@test/renderComponent";

import { FormField } from "./FormField";

const fieldProps = { label: "Title", maxLength: 10, onChangeText: jest.fn() };

it("shows no counter far from maxLength", async () => {
  await renderComponent(<FormField {...fieldProps} value="abc" />);

  expect(screen.queryByText("3 / 10")).not.toBeOnTheScreen();
});

it("counts code points after trimming", async () => {
  await renderComponent(<FormField {...fieldProps} value={`  ${"🔌".repeat(9)}  `} />);

  expect(screen.getByText("9 / 10")).toBeOnTheScreen();
});

it("accepts text beyond maxLength", async () => {
  await renderComponent(<FormField {...fieldProps} value="0123456789" />);

  await userEvent.type(screen.getByLabelText("Title"), "x");

  expect(fieldProps.onChangeText).toHaveBeenLastCalledWith("0123456789x");
});

it("replaces the hint with the error", async () => {
  await renderComponent(
    <FormField {...fieldProps} value="" hint="Keep it short" error="Required" />,
  );

  expect(screen.getByRole("alert")).toHaveTextContent("Required");
  expect(screen.queryByText("Keep it short")).not.toBeOnTheScreen();
});

it("announces the error to screen readers", async () => {
  await renderComponent(<FormField {...fieldProps} value="" error="Required" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Required");
});

it("shows a value that the parent sets", async () => {
  await renderComponent(<FormField {...fieldProps} value="Draft" />);

  await screen.rerenderAsync(<FormField {...fieldProps} value="Restored" />);

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Restored");
});
