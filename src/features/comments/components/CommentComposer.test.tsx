import { screen } from "@testing-library/react-native";

import { sendComment, serveJobWithComments, typeComment } from "@test/comments";
import { buildJob } from "@test/factories";
import { renderApp, restartApp } from "@test/renderApp";

const job = buildJob();
const path = `/jobs/${job.id}`;

it("sends the trimmed text and clears the input", async () => {
  const storedComments = serveJobWithComments(job);
  await renderApp({ path });

  await sendComment("  Monday works\n");

  await screen.findByRole("button", { name: "Delete comment" });
  expect(storedComments).toMatchObject([{ body: "Monday works" }]);
  expect(screen.getByLabelText("Write a comment")).toHaveDisplayValue("");
});

it("disables Send for whitespace", async () => {
  serveJobWithComments(job);
  await renderApp({ path });

  await typeComment(" \n ");

  expect(screen.getByRole("button", { name: "Send comment" })).toBeDisabled();
});

it("accepts 2,000 code points", async () => {
  serveJobWithComments(job);
  await renderApp({ path });

  await typeComment("\u{1F50C}".repeat(2000));

  expect(screen.getByText("2000 / 2000")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send comment" })).toBeEnabled();
});

it("disables Send and names the limit at 2,001 code points", async () => {
  serveJobWithComments(job);
  await renderApp({ path });

  await typeComment("a".repeat(2001));

  expect(screen.getByText("Use at most 2000 characters.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send comment" })).toBeDisabled();
});

it("keeps the draft across a restart", async () => {
  serveJobWithComments(job);
  const services = await renderApp({ path });
  await typeComment("Monday wor");

  await restartApp(services, path);

  expect(await screen.findByLabelText("Write a comment")).toHaveDisplayValue("Monday wor");
});
