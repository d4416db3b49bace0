import { toCalendarDate } from "@/shared/utils/dates";

import { getCompletionTime } from "./completionTime";

describe("getCompletionTime", () => {
  it("returns local midday for an earlier day", () => {
    expect(getCompletionTime("2025-07-01")).toBe("2025-07-01T10:00:00.000Z");
  });

  it("leaves today's time to the server, as midday may be in the future", () => {
    expect(getCompletionTime(toCalendarDate(new Date()))).toBeUndefined();
  });
});
