import { startOfDay } from "date-fns/startOfDay";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfYear } from "date-fns/startOfYear";

import type { paths } from "@/shared/api/schema.generated";

export type PeriodStarts = paths["/totals"]["get"]["parameters"]["query"];

/** Returns the starts of the periods around `time` in the device's zone. Weeks start on Monday. */
export function getPeriodStarts(time: Date | number): PeriodStarts {
  return {
    dayStart: startOfDay(time).toISOString(),
    weekStart: startOfISOWeek(time).toISOString(),
    monthStart: startOfMonth(time).toISOString(),
    yearStart: startOfYear(time).toISOString(),
  };
}
