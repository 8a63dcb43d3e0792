import { tz } from "@date-fns/tz";
import { lightFormat } from "date-fns/lightFormat";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The calendar day of `time` in `timeZone`, as `2027-03-28`. Daily limits reset when it changes. */
export function getDayKey(time: number, timeZone: string): string {
  return lightFormat(tz(timeZone)(time), "yyyy-MM-dd");
}
