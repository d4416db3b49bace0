import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** A `Date`, epoch milliseconds, an ISO 8601 timestamp or a "YYYY-MM-DD" calendar date. */
export type DateInput = Date | number | string;

/** Unlike `new Date`, reads a calendar date as local midnight, so its day holds in every zone. */
export function parseDate(value: DateInput): Date {
  return typeof value === "string" ? parseISO(value) : new Date(value);
}

/** Returns the day of `date` in the device's time zone, as "YYYY-MM-DD". */
export function toCalendarDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}
