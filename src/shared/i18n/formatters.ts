import { differenceInDays } from "date-fns/differenceInDays";
import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { enGB } from "date-fns/locale/en-GB";
import { it } from "date-fns/locale/it";

import { toCents } from "@/shared/utils/amounts";
import { type DateInput, parseDate } from "@/shared/utils/dates";

import { i18n } from "./i18n";
import type { Language } from "./language";

const DATE_LOCALES = { en: enGB, it };
const MINUS_SIGN = "\u2212";
const MAX_AGE_WITHOUT_YEAR_DAYS = 180;
// Italian elides the article before these day numbers: "l’8 gen", but "il 9 gen".
const ELIDED_DAYS_OF_MONTH = [1, 8, 11];

export interface Formatters {
  /** "€1,040.00" from the API's "1040.00". */
  formatAmount: (amount: string) => string;
  formatCents: (cents: number) => string;
  /** "6.5" from the API's "6.50". */
  formatQuantity: (quantity: string) => string;
  /** "8 Jan 2027" */
  formatDate: (value: DateInput) => string;
  /** "09:12" */
  formatTime: (value: DateInput) => string;
  /** "today", "yesterday" or "5 Jan" */
  formatDay: (value: DateInput) => string;
  /** `formatDay` for use after a verb, with the article that Italian needs: "il 5 gen". */
  formatDayPhrase: (value: DateInput) => string;
  /** "Just now", "20 min ago", "2 hours ago", "Yesterday" or "5 Jan" */
  formatTimeAgo: (value: DateInput) => string;
  /** "January 2027" */
  formatMonth: (value: DateInput) => string;
  /** "Friday 8 January", with the year unless it is the current one. */
  formatWeekday: (value: DateInput) => string;
  /** "Tue 12 Jan" */
  formatShortWeekday: (value: DateInput) => string;
  /** "15 minutes", rounded up. */
  formatDuration: (seconds: number) => string;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getDayPattern(value: DateInput): string {
  const distanceDays = Math.abs(differenceInDays(Date.now(), parseDate(value)));
  return distanceDays <= MAX_AGE_WITHOUT_YEAR_DAYS ? "d MMM" : "d MMM yyyy";
}

function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);
  const locale = DATE_LOCALES[language];
  const currencyFormat = new Intl.NumberFormat(locale.code, {
    style: "currency",
    currency: "EUR",
    useGrouping: true,
  });
  const decimalFormat = new Intl.NumberFormat(locale.code);

  function formatPattern(value: DateInput, pattern: string): string {
    return format(parseDate(value), pattern, { locale });
  }

  function formatCents(cents: number): string {
    return currencyFormat.format(cents / 100).replace("-", MINUS_SIGN);
  }

  function formatDay(value: DateInput): string {
    const date = parseDate(value);
    if (isToday(date)) return t("dates.today");
    if (isYesterday(date)) return t("dates.yesterday");
    return formatPattern(date, getDayPattern(date));
  }

  function formatWeekday(value: DateInput): string {
    const pattern = isThisYear(parseDate(value)) ? "EEEE d MMMM" : "EEEE d MMMM yyyy";
    return capitalizeText(formatPattern(value, pattern));
  }

  function formatDayPhrase(value: DateInput): string {
    const date = parseDate(value);
    const day = formatDay(date);
    if (isToday(date) || isYesterday(date)) return day;
    const isElided = ELIDED_DAYS_OF_MONTH.includes(date.getDate());
    return t(isElided ? "dates.elidedDayPhrase" : "dates.dayPhrase", { day });
  }

  function formatTimeAgo(value: DateInput): string {
    const date = parseDate(value);
    const minuteCount = differenceInMinutes(Date.now(), date);
    if (minuteCount < 1) return t("dates.justNow");
    if (minuteCount < 60) return t("dates.minutesAgo", { count: minuteCount });
    if (isToday(date)) return t("dates.hoursAgo", { count: differenceInHours(Date.now(), date) });
    if (isYesterday(date)) return t("dates.yesterdayTitle");
    return formatDay(date);
  }

  return {
    formatAmount: (amount) => formatCents(toCents(amount)),
    formatCents,
    formatQuantity: (quantity) => decimalFormat.format(Number(quantity)),
    formatDate: (value) => formatPattern(value, "d MMM yyyy"),
    formatTime: (value) => formatPattern(value, "HH:mm"),
    formatDay,
    formatDayPhrase,
    formatTimeAgo,
    formatMonth: (value) => capitalizeText(formatPattern(value, "LLLL yyyy")),
    formatWeekday,
    formatShortWeekday: (value) => formatPattern(value, `EEE ${getDayPattern(value)}`),
    formatDuration: (seconds) =>
      formatDistanceStrict(seconds * 1000, 0, { locale, roundingMethod: "ceil" }),
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters("en"),
  it: createFormatters("it"),
};
