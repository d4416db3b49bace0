import { act, screen } from "@testing-library/react-native";

import { buildUser } from "@test/factories";
import { openLink } from "@test/linking";
import { renderApp } from "@test/renderApp";
import { signInAs } from "@test/signIn";
import { signOut } from "@test/signOut";

function findSelectedTab(name: string) {
  return screen.findByRole("tab", { name, selected: true });
}

it("opens the link that started the app after sign-in", async () => {
  await renderApp({ path: "/activity", user: null });

  await signInAs(buildUser());

  expect(await findSelectedTab("Activity")).toBeOnTheScreen();
});

it("opens a link that arrived on the sign-in screen after sign-in", async () => {
  await renderApp({ user: null });
  openLink("/activity");

  await signInAs(buildUser());

  expect(await findSelectedTab("Activity")).toBeOnTheScreen();
});

it("does not reopen the link that started the app in the next session", async () => {
  await renderApp({ path: "/activity" });
  await signOut();

  await signInAs(buildUser());

  expect(await findSelectedTab("Home")).toBeOnTheScreen();
});

it("does not reopen a link of the previous session", async () => {
  await renderApp();
  await findSelectedTab("Home");
  await act(async () => openLink("/activity"));
  await findSelectedTab("Activity");
  await signOut();

  await signInAs(buildUser());

  expect(await findSelectedTab("Home")).toBeOnTheScreen();
});
