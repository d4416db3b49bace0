import { screen } from "@testing-library/react-native";

import { renderComponent } from "@test/renderComponent";

import { EmptyState } from "./EmptyState";

const content = { icon: "fact-check", title: "No requests", message: "Send one." } as const;

it("keeps the secondary button mounted when it becomes the only one", async () => {
  const askAction = { label: "Ask all customers", onPress: jest.fn() };
  const chooseAction = { label: "Choose jobs", onPress: jest.fn() };
  await renderComponent(
    <EmptyState {...content} action={askAction} secondaryAction={chooseAction} />,
  );
  const chooseButton = screen.getByRole("button", { name: "Choose jobs" });

  await screen.rerenderAsync(<EmptyState {...content} action={chooseAction} />);

  expect(chooseButton).toBeOnTheScreen();
});
