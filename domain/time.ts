export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Creating a formatter costs milliseconds on Hermes.
const dayFormatters = new Map<string, Intl.DateTimeFormat>();

/** The calendar day of `time` in `timeZone`, as `2027-03-28`. Daily limits reset when it changes. */
export function getDayKey(time: number, timeZone: string): string {
  // Time zone libraries read the UTC offset from Intl, which needs a polyfill on Hermes.
  const formatter =
    dayFormatters.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
  dayFormatters.set(timeZone, formatter);
  const [month, day, year] = formatter.format(time).split("/");
  return `${year}-${month}-${day}`;
}
