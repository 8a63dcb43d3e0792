import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { openURL } from "expo-linking";
import { Platform, Share } from "react-native";
import { Failure } from "@domain/failure";
import { getPlanPin, type Plan } from "@domain/plans/plan";
import type { Coordinates } from "@domain/schemas";
import { formatDate } from "@/locales/formatTime";
import { i18n } from "@/locales/i18n";

/** From this version, iOS shows its event dialog without the calendar permission. */
const PERMISSIONLESS_IOS_VERSION = 17;

function getPlanLink(planId: string): string {
  return `quadside://plans/${planId}`;
}

export async function sharePlan({ id, title, startsAt, placeName }: Plan): Promise<void> {
  const time = formatDate(startsAt, "dateAndTime");
  const invitation = i18n.t("plans:invitation", { title, time, placeName });
  await Share.share({ message: `${invitation}\n${getPlanLink(id)}` });
}

/** Leads to the pin. Without one, it searches for the place's name around the campus. */
function getMapsUrl(plan: Plan, campusCenter: Coordinates): string {
  const pin = getPlanPin(plan);
  const { lat, lng } = pin ?? campusCenter;
  const point = `${lat},${lng}`;
  const placeName = encodeURIComponent(plan.placeName);
  if (Platform.OS === "ios") {
    return pin ? `maps://?daddr=${point}` : `maps://?q=${placeName}&sll=${point}`;
  }
  return `geo:${point}?q=${pin ? point : placeName}`;
}

export async function openDirections(plan: Plan, campusCenter: Coordinates): Promise<void> {
  try {
    await openURL(getMapsUrl(plan, campusCenter));
  } catch (error) {
    throw new Failure("noMapsApp", `openURL failed: ${String(error)}`);
  }
}

/** Uses the legacy module because the newer `addEventWithForm` needs a permission on every phone. */
export async function addPlanToCalendar(plan: Plan): Promise<void> {
  const needsPermission =
    Platform.OS === "ios" && parseInt(Platform.Version, 10) < PERMISSIONLESS_IOS_VERSION;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) {
    throw new Failure("calendarDenied", "the calendar permission was not granted");
  }
  await createEventInCalendarAsync({
    title: plan.title,
    startDate: new Date(plan.startsAt),
    endDate: new Date(plan.endsAt),
    location: plan.placeName,
    notes: `${plan.description}\n\n${getPlanLink(plan.id)}`.trim(),
  });
}
