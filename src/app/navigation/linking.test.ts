import { act, screen } from "@testing-library/react-native";

import { buildBillingRequest, buildJob, buildUser } from "@test/factories";
import { pressButton } from "@test/interactions";
import { openLink } from "@test/linking";
import { renderApp, SESSION_TOKEN } from "@test/renderApp";
import { buildErrorResponse, http, server } from "@test/server";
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

describe("an email's link", () => {
  const job = buildJob();
  const request = buildBillingRequest();
  const jobLink = `https://benestare.example.com/portal/jobs/${job.id}?token=link.token`;
  const requestLink = `https://benestare.example.com/portal/billing-requests/${request.id}?token=link.token`;

  it("opens its job with the session's token only", async () => {
    const calls: Request[] = [];
    server.use(
      http.get("/jobs/{job_id}", ({ request: call, response }) => {
        calls.push(call);
        return response(200).json(job);
      }),
    );

    await renderApp({ path: jobLink });

    await screen.findAllByText(job.title);
    expect(calls[0]?.url).not.toContain("link.token");
    expect(calls[0]?.headers.get("Authorization")).toBe(`Bearer ${SESSION_TOKEN}`);
  });

  it.each([jobLink, requestLink])("offers a browser after a 404 (case %#)", async (link) => {
    server.use(
      http.untyped.get(new RegExp(`${job.id}|${request.id}`), () =>
        buildErrorResponse(404, "not_found"),
      ),
    );
    const { urlOpener } = await renderApp();
    await findSelectedTab("Home");
    await act(async () => openLink(link));

    await pressButton("Open in browser");

    expect(urlOpener.openInBrowser).toHaveBeenCalledWith(link);
  });

  it("offers a browser while signed out, on the app's own server", async () => {
    const foreignLink = jobLink.replace("benestare.example.com", "other.example.com");
    const { urlOpener } = await renderApp({ path: foreignLink, user: null });

    await pressButton("Open in browser");

    expect(urlOpener.openInBrowser).toHaveBeenCalledWith(jobLink);
  });
});
