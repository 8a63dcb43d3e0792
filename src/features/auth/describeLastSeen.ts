import type { Device } from "@domain/accounts/device";
import { formatDate, formatDay } from "@/locales/formatTime";
import { i18n } from "@/locales/i18n";

export function describeLastSeen({ lastSeen }: Device, now: number): string {
  return i18n.t("auth:lastSeen", {
    day: formatDay(lastSeen, now),
    time: formatDate(lastSeen, "time"),
  });
}
