import { toCalendarDate } from "@/shared/utils/dates";

import { getCompletionTime } from "./completionTime";

describe("getCompletionTime", () => {
  it("returns local midday for an earlier day", () => {
    expect(getCompletionTime("2025-07-01")).toBe("2025-07-01T10:00:00.000Z");
  });

  it("returns the current time for today, as midday may be in the future", () => {
    const startTime = Date.now();

    const doneTime = Date.parse(getCompletionTime(toCalendarDate(new Date())));

    expect(doneTime).toBeGreaterThanOrEqual(startTime);
    expect(doneTime).toBeLessThanOrEqual(Date.now());
  });
});
