import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { z } from "zod";

import { ApiError } from "@/shared/api/ApiError";
import { createDeferred } from "@test/createDeferred";
import { fillField, pressButton } from "@test/interactions";
import { renderComponent } from "@test/renderComponent";

import { FormikField } from "./FormikField";
import { FormSheet } from "./FormSheet";
import { SwitchRow } from "./SwitchRow";
import { useSheetForm } from "./useSubmitForm";

const onSubmit = jest.fn();
const onClose = jest.fn();

function NumberSheet({ visible = true, storedNumber = "2027/003" }) {
  const form = useSheetForm(visible, {
    initialValues: { number: storedNumber },
    schema: z.object({ number: z.string() }),
    onSubmit,
    getFieldErrors: () => ({ number: "Already used" }),
  });

  return (
    <FormSheet visible={visible} form={form} title="Invoice" submitLabel="Save" onClose={onClose}>
      <FormikField name="number" label="Number" />
      <SwitchRow title="Paid" checked onChange={jest.fn()} />
    </FormSheet>
  );
}

describe("while it submits", () => {
  beforeEach(async () => {
    onSubmit.mockReturnValue(createDeferred().promise);
    await renderComponent(<NumberSheet />);
    await pressButton("Save");
    await screen.findByRole("button", { name: "Save", busy: true });
  });

  it("locks its inputs and controls", async () => {
    await waitFor(() => expect(screen.getByLabelText("Number")).toBeDisabled());
    expect(screen.getByRole("switch", { name: "Paid" })).toBeDisabled();
  });

  it("cannot be closed", async () => {
    await pressButton("Close");

    expect(onClose).not.toHaveBeenCalled();
  });
});

it("reopens with the stored values instead of an abandoned edit", async () => {
  await renderComponent(<NumberSheet />);
  await fillField("Number", "2027/00");
  await screen.rerenderAsync(<NumberSheet visible={false} />);

  await screen.rerenderAsync(<NumberSheet storedNumber="2027/004" />);

  expect(screen.getByLabelText("Number")).toHaveDisplayValue("2027/004");
});

it("keeps the input when the stored values change while it is open", async () => {
  await renderComponent(<NumberSheet />);
  await fillField("Number", "2027/00");

  await screen.rerenderAsync(<NumberSheet storedNumber="2027/004" />);

  expect(screen.getByLabelText("Number")).toHaveDisplayValue("2027/00");
});

it("shows a refusal under its field until the next edit", async () => {
  onSubmit.mockRejectedValue(new ApiError("duplicate_invoice_number", "Refused"));
  await renderComponent(<NumberSheet />);
  await pressButton("Save");
  await screen.findByText("Already used");

  await userEvent.clear(screen.getByLabelText("Number"));

  await waitFor(() => expect(screen.queryByText("Already used")).not.toBeOnTheScreen());
});
