import { buildAttachment, buildComment, CUSTOMER, PROVIDER } from "@test/factories";
import { buildJobEvent } from "@test/jobEvents";

import { buildTimeline, type TimelineSources } from "./buildTimeline";

const EMPTY_SOURCES: TimelineSources = {
  events: [],
  attachments: [],
  comments: [],
  hasEarlierComments: false,
};

/** Returns the keys of the items below the title. */
function listKeys(sources: Partial<TimelineSources>) {
  return buildTimeline({ ...EMPTY_SOURCES, ...sources })
    .slice(1)
    .map(({ key }) => key);
}

it("orders events, attachments and comments by time, under their local day", () => {
  const keys = listKeys({
    events: [
      buildJobEvent({ id: "created", at: "2027-01-05T08:00:00Z" }),
      buildJobEvent({ id: "done", at: "2027-01-06T10:00:00Z" }),
    ],
    attachments: [buildAttachment({ id: "photo", createdAt: "2027-01-05T23:30:00Z" })],
    comments: [buildComment({ id: "comment", createdAt: "2027-01-05T17:00:00Z" })],
  });

  expect(keys).toEqual(["2027-01-05", "created", "comment", "2027-01-06", "photo", "done"]);
});

it.each([
  { uploader: PROVIDER, createdAt: "2027-01-05T08:05:00Z", expectedKeys: ["first"] },
  { uploader: PROVIDER, createdAt: "2027-01-05T09:00:00Z", expectedKeys: ["first", "second"] },
  { uploader: CUSTOMER, createdAt: "2027-01-05T08:05:00Z", expectedKeys: ["first", "second"] },
])(
  "makes the groups $expectedKeys when $uploader.displayName uploads again at $createdAt",
  ({ uploader, createdAt, expectedKeys }) => {
    const attachments = [
      buildAttachment({ id: "first", uploader: PROVIDER, createdAt: "2027-01-05T08:00:00Z" }),
      buildAttachment({ id: "second", uploader, createdAt }),
    ];

    expect(listKeys({ attachments })).toEqual(["2027-01-05", ...expectedKeys]);
  },
);

it("marks the position of the comments that are not loaded", () => {
  const keys = listKeys({
    events: [buildJobEvent({ id: "created", at: "2027-01-05T08:00:00Z" })],
    comments: [buildComment({ id: "comment", createdAt: "2027-01-05T17:00:00Z" })],
    hasEarlierComments: true,
  });

  expect(keys).toEqual(["2027-01-05", "created", "earlierComments", "comment"]);
});

it("compares an edit with the last event that has a snapshot", () => {
  const creation = buildJobEvent({ kind: "created" });
  const events = [creation, buildJobEvent({ kind: "done" }), buildJobEvent({ kind: "edited" })];

  expect(buildTimeline({ ...EMPTY_SOURCES, events }).at(-1)).toMatchObject({
    previousSnapshot: creation,
  });
});
