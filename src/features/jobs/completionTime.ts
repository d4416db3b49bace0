import { isToday, setHours } from "date-fns";

import { parseDate } from "@/shared/utils/dates";

// Midday falls on the same calendar day for a customer in a nearby time zone.
const EARLIER_DAY_HOUR = 12;

/** Returns `doneAt` for a job done on `calendarDate`, or undefined for the server's current time. */
export function getCompletionTime(calendarDate: string): string | undefined {
  const day = parseDate(calendarDate);
  return isToday(day) ? undefined : setHours(day, EARLIER_DAY_HOUR).toISOString();
}
