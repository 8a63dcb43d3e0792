import { isSameDay } from "date-fns/isSameDay";
import { getDistanceMeters } from "@domain/plans/distance";
import { getRemainingCapacity, getPlanPin, type Plan, type PlanDetails } from "@domain/plans/plan";
import type { Coordinates } from "@domain/schemas";
import { DAY_MS } from "@domain/time";
import { formatDate } from "@/locales/formatTime";
import { i18n } from "@/locales/i18n";

/** A list shows the spots left, in place of the attendees, from this count down. */
const LOW_CAPACITY_THRESHOLD = 3;

export function joinCaptions(...captions: (string | null)[]): string {
  return captions.filter((caption) => caption !== null).join(" · ");
}

/** "8:00 PM – 1:00 AM". The end has its date when the plan lasts a day or more. */
export function formatTimeRange({ startsAt, endsAt }: PlanDetails): string {
  const needsDate = endsAt - startsAt >= DAY_MS && !isSameDay(startsAt, endsAt);
  return `${formatDate(startsAt, "time")} – ${formatDate(endsAt, needsDate ? "dateAndTime" : "time")}`;
}

/** "400 m" or "2.3 km". Null without a position or a pin. */
export function formatDistance(plan: PlanDetails, position: Coordinates | null): string | null {
  const pin = getPlanPin(plan);
  if (!pin || !position) return null;
  const meters = Math.round(getDistanceMeters(position, pin) / 10) * 10;
  return meters < 1000
    ? i18n.t("plans:distance.meters", { value: meters })
    : i18n.t("plans:distance.kilometers", { value: Math.round(meters / 100) / 10 });
}

/** "6 going", or "3 spots left" when the plan is nearly full. */
export function formatAttendance(plan: Plan): string {
  const remainingCapacity = getRemainingCapacity(plan);
  if (remainingCapacity > 0 && remainingCapacity <= LOW_CAPACITY_THRESHOLD) {
    return i18n.t("plans:spotsLeft", { count: remainingCapacity });
  }
  return plan.attendeeIds.length === 0
    ? i18n.t("plans:nobodyYet")
    : i18n.t("plans:goingCount", { count: plan.attendeeIds.length });
}

/** For `describeFailure` and `FailureNotice`. */
export function getPlanFailureTexts(): Record<string, string> {
  return i18n.t("plans:failures", { returnObjects: true });
}
