import { getPeriodStarts } from "./periodStarts";

describe("getPeriodStarts in Europe/Rome", () => {
  it.each([
    {
      localNow: "2026-07-01T09:00",
      doneTimes: ["2026-06-30T22:30Z"],
      expectedCounts: [1, 1, 1, 1],
    },
    {
      localNow: "2027-01-01T12:00",
      doneTimes: ["2026-12-27T23:30", "2026-12-28T10:00", "2027-01-01T00:30"],
      expectedCounts: [1, 2, 1, 1],
    },
    {
      localNow: "2026-10-25T23:45",
      doneTimes: ["2026-10-24T22:30Z", "2026-10-25T22:30Z"],
      expectedCounts: [2, 2, 2, 2],
    },
  ])(
    "yields the counts $expectedCounts at $localNow",
    ({ localNow, doneTimes, expectedCounts }) => {
      const { dayStart, weekStart, monthStart, yearStart } = getPeriodStarts(new Date(localNow));

      const counts = [dayStart, weekStart, monthStart, yearStart].map(
        (start) => doneTimes.filter((doneTime) => new Date(doneTime) >= new Date(start)).length,
      );
      expect(counts).toEqual(expectedCounts);
    },
  );

  it("gives each start the UTC offset of its own day", () => {
    expect(getPeriodStarts(new Date("2026-10-25T23:45"))).toEqual({
      dayStart: "2026-10-24T22:00:00.000Z",
      weekStart: "2026-10-18T22:00:00.000Z",
      monthStart: "2026-09-30T22:00:00.000Z",
      yearStart: "2025-12-31T23:00:00.000Z",
    });
  });
});
