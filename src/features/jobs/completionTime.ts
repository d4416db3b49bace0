import { isToday } from "date-fns/isToday";
import { setHours } from "date-fns/setHours";

import { parseDate } from "@/shared/utils/dates";

// Midday falls on the same calendar day for a customer in a nearby time zone.
const EARLIER_DAY_HOUR = 12;

/** Returns `doneAt` for a job done on `calendarDate`. */
export function getCompletionTime(calendarDate: string): string {
  const day = parseDate(calendarDate);
  return (isToday(day) ? new Date() : setHours(day, EARLIER_DAY_HOUR)).toISOString();
}
