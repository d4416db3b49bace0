import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { QUERY_CACHE_STORAGE_KEY } from "@/shared/session/storageKeys";
import { buildJob, buildProject } from "@test/factories";
import { pressButton } from "@test/interactions";
import { mockJob, mockJobList, scrollListToIndex } from "@test/jobs";
import { mockProjects } from "@test/mockProjects";
import { fireProjectChange, renderRegisteredApp } from "@test/notifications";
import { restartApp, setOnline } from "@test/renderApp";
import { http, server } from "@test/server";

import * as jobByline from "../components/post/JobByline";

const MAX_MOUNTED_CARD_COUNT = 30;

const project = buildProject();
const feedPath = `/projects/${project.id}`;

// Node parses responses outside Jest's realm, and TanStack Query reuses only same-realm objects.
beforeAll(() => {
  jest.spyOn(Response.prototype, "json").mockImplementation(async function (this: Response) {
    return JSON.parse(await this.text());
  });
});

beforeEach(() => mockProjects(project));

it("shows a visited feed from the cache after a cold start", async () => {
  const job = buildJob();
  mockJobList([job]);
  const services = await renderRegisteredApp({ path: feedPath });
  // Writes are throttled, so the jobs and the project can be persisted in either order.
  await waitFor(async () => {
    const persistedCache = await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY);
    expect(persistedCache).toContain(job.title);
    expect(persistedCache).toContain(project.customerCompany);
  });
  await setOnline(services, false);

  await restartApp(services, feedPath);

  expect(await screen.findByText(job.title)).toBeOnTheScreen();
});

it("opens a job from its feed data, with no request", async () => {
  const job = buildJob();
  mockJobList([job]);
  const services = await renderRegisteredApp({ path: feedPath });
  await screen.findByText(job.title);
  await setOnline(services, false);

  await pressButton(new RegExp(job.title));

  expect(screen.getByRole("heading", { name: job.title })).toBeOnTheScreen();
});

it("re-renders only the liked card", async () => {
  const likedJob = buildJob({ title: "Liked job", likeCount: 4 });
  const otherJob = buildJob({ title: "Other job" });
  mockJobList([likedJob, otherJob]);
  server.use(http.put("/jobs/{job_id}/like", ({ response }) => response(204).empty()));
  // Each render of a card renders its byline.
  const bylineSpy = jest.spyOn(jobByline, "JobByline");
  const services = await renderRegisteredApp({ path: feedPath });
  await screen.findByText(otherJob.title);
  bylineSpy.mockClear();

  await pressButton(/4 likes/);
  const updatedJob = { ...likedJob, likedByMe: true, likeCount: 6 };
  mockJob(updatedJob);
  mockJobList([updatedJob, otherJob]);
  await fireProjectChange(services, project.id, likedJob.id);
  await screen.findByRole("button", { name: /6 likes/ });

  const renderedTitles = new Set(bylineSpy.mock.calls.map(([{ job }]) => job.title));
  expect(renderedTitles).toEqual(new Set([likedJob.title]));
});

it("mounts a bounded number of cards at the end of 2,000 posts", async () => {
  mockJobList(Array.from({ length: 2000 }, (_, index) => buildJob({ title: `Socket ${index}` })));
  await renderRegisteredApp({ path: feedPath });
  await screen.findByText("Socket 0");

  for (const index of [500, 1000, 1500, 1995]) await scrollListToIndex("feed", index);

  expect(await screen.findByText("Socket 1999")).toBeOnTheScreen();
  expect(screen.getAllByText(/^Socket \d+$/).length).toBeLessThan(MAX_MOUNTED_CARD_COUNT);
});
