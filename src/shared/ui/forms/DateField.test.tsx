import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { renderComponent } from "@test/renderComponent";

import { DateField } from "./DateField";

const onChange = jest.fn();

// The year picker renders its rows from a timer.
beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

async function openCalendar() {
  await renderComponent(
    <DateField label="Date" value="2027-01-08" maxDate="2027-01-10" onChange={onChange} />,
  );
  await userEvent.press(screen.getByRole("button", { name: "Date, 8 Jan 2027" }));
  // The calendar renders its days only after a layout event.
  const layout = { width: 390, height: 428 };
  const measuredViews = screen
    .getByLabelText("Choose a date")
    .findAll((node) => node.type.toString() === "View" && node.props.onLayout);
  for (const view of measuredViews) {
    fireEvent(view, "layout", { nativeEvent: { layout } });
  }
}

it("reports the selected day as a calendar date", async () => {
  await openCalendar();

  await userEvent.press(screen.getByTestId("react-native-paper-dates-day-2027-0-1"));

  expect(onChange).toHaveBeenCalledWith("2027-01-01");
});

it("disables the days after maxDate", async () => {
  await openCalendar();

  expect(screen.getByTestId("react-native-paper-dates-day-2027-0-10")).toBeEnabled();
  expect(screen.getByTestId("react-native-paper-dates-day-2027-0-11")).toBeDisabled();
});

it("offers no year before the last ten", async () => {
  jest.setSystemTime(new Date("2027-01-09"));

  await openCalendar();

  const [firstYear] = screen.getAllByText(/^\d{4}$/, { includeHiddenElements: true });
  expect(firstYear).toHaveTextContent("2017");
});
