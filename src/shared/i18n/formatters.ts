import {
  differenceInDays,
  differenceInHours,
  differenceInMinutes,
  format,
  formatDistanceStrict,
  isToday,
  isYesterday,
} from "date-fns";
import { enGB } from "date-fns/locale/en-GB";
import { it } from "date-fns/locale/it";

import { toCents } from "@/shared/utils/amounts";
import { type DateInput, parseDate } from "@/shared/utils/dates";

import { i18n } from "./i18n";
import type { Language } from "./language";

const DATE_LOCALES = { en: enGB, it };
const MAX_AGE_WITHOUT_YEAR_DAYS = 180;
// Italian elides the article before these day numbers: "l’8 gen", but "il 9 gen".
const ELIDED_DAYS_OF_MONTH = [1, 8, 11];

export interface Formatters {
  /** "€1,040.00" from the API's "1040.00". */
  formatAmount: (amount: string) => string;
  formatCents: (cents: number) => string;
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
  /** "Friday 8 January" */
  formatWeekday: (value: DateInput) => string;
  /** "15 minutes", rounded up. */
  formatDuration: (seconds: number) => string;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);
  const locale = DATE_LOCALES[language];
  const currencyFormat = new Intl.NumberFormat(locale.code, {
    style: "currency",
    currency: "EUR",
    useGrouping: true,
  });

  function formatPattern(value: DateInput, pattern: string): string {
    return format(parseDate(value), pattern, { locale });
  }

  function formatCents(cents: number): string {
    return currencyFormat.format(cents / 100);
  }

  function formatDay(value: DateInput): string {
    const date = parseDate(value);
    if (isToday(date)) return t("dates.today");
    if (isYesterday(date)) return t("dates.yesterday");
    const isRecent = Math.abs(differenceInDays(Date.now(), date)) <= MAX_AGE_WITHOUT_YEAR_DAYS;
    return formatPattern(date, isRecent ? "d MMM" : "d MMM yyyy");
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
    formatDate: (value) => formatPattern(value, "d MMM yyyy"),
    formatTime: (value) => formatPattern(value, "HH:mm"),
    formatDay,
    formatDayPhrase,
    formatTimeAgo,
    formatMonth: (value) => capitalizeText(formatPattern(value, "LLLL yyyy")),
    formatWeekday: (value) => capitalizeText(formatPattern(value, "EEEE d MMMM")),
    formatDuration: (seconds) =>
      formatDistanceStrict(seconds * 1000, 0, { locale, roundingMethod: "ceil" }),
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters("en"),
  it: createFormatters("it"),
};
