import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/time";
import { i18n } from "./i18n";

const DATE_STYLES = {
  time: { hour: "numeric", minute: "2-digit" },
  weekday: { weekday: "short" },
  dayOfMonth: { day: "numeric" },
  date: { day: "numeric", month: "short" },
  weekdayAndDate: { weekday: "short", day: "numeric", month: "short" },
  dateAndYear: { day: "numeric", month: "short", year: "numeric" },
  dateAndTime: { day: "numeric", month: "short", hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Creating a formatter costs milliseconds on Hermes, and lists format a time in every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats `time` in the app's language and the phone's time zone. */
export function formatDate(time: number, style: keyof typeof DATE_STYLES): string {
  const key = `${i18n.language}:${style}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(i18n.language, DATE_STYLES[style]);
  formatters.set(key, formatter);
  return formatter.format(time);
}

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function formatDay(time: number, now: number): string {
  const dayOffset = differenceInCalendarDays(time, now);
  if (dayOffset === 0) return i18n.t("time.today");
  if (dayOffset === -1) return i18n.t("time.yesterday");
  if (dayOffset === 1) return i18n.t("time.tomorrow");
  return formatDate(time, isSameYear(time, now) ? "weekdayAndDate" : "dateAndYear");
}

/** "now", "12 min", "3 h", "2 d", and the date after a week. */
export function formatAge(time: number, now: number): string {
  const ageMs = now - time;
  if (ageMs < MINUTE_MS) return i18n.t("time.now");
  if (ageMs < HOUR_MS) return i18n.t("time.minutes", { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return i18n.t("time.hours", { count: Math.floor(ageMs / HOUR_MS) });
  if (ageMs < 7 * DAY_MS) return i18n.t("time.days", { count: Math.floor(ageMs / DAY_MS) });
  return formatDate(time, isSameYear(time, now) ? "date" : "dateAndYear");
}

/** "0:14", "12:05". */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.round(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}
