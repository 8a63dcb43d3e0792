import { z } from "zod";
import { audienceSchema, coordinatesSchema, createLineSchema, createTextSchema } from "../schemas";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time";
import { getPlanPin, MAX_CAPACITY, planCategorySchema, type Plan, type PlanDetails } from "./plan";

// `hasValidPlanDetails` in firestore.rules repeats these limits.
export const MAX_TITLE_LENGTH = 80;
export const MAX_PLACE_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_DURATION_DAYS = 14;

const DEFAULT_DURATION_MS = 2 * HOUR_MS;
const DEFAULT_START_STEP_MS = 30 * MINUTE_MS;

const capacityTextSchema = z
  .string()
  .trim()
  .refine(
    (text) => text === "" || (/^\d+$/.test(text) && +text >= 1 && +text <= MAX_CAPACITY),
    "capacityRange",
  );

const fieldsSchema = z.object({
  title: createLineSchema(MAX_TITLE_LENGTH).min(1, "required"),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  category: planCategorySchema,
  startsAt: z.number(),
  endsAt: z.number(),
  placeName: createLineSchema(MAX_PLACE_NAME_LENGTH).min(1, "required"),
  pin: coordinatesSchema.nullable(),
  capacity: capacityTextSchema,
  visibility: audienceSchema,
});
export type PlanFormValues = z.input<typeof fieldsSchema>;

/** Parses the form into `PlanDetails`. `storedPlan` is the plan being edited, or null for a new one. */
export function createPlanFormSchema(storedPlan: Plan | null, getNow = () => Date.now()) {
  const attendeeCount = storedPlan?.attendeeIds.length ?? 0;
  return fieldsSchema
    .superRefine(({ startsAt, endsAt, capacity, visibility }, context) => {
      const addIssue = (field: keyof PlanFormValues, message: string) =>
        context.addIssue({ code: "custom", path: [field], message });
      const now = getNow();

      if (startsAt !== storedPlan?.startsAt && startsAt <= now) addIssue("startsAt", "startPassed");
      else if (endsAt > startsAt && endsAt <= now) addIssue("endsAt", "endPassed");
      if (endsAt <= startsAt) addIssue("endsAt", "endBeforeStart");
      if (endsAt - startsAt > MAX_DURATION_DAYS * DAY_MS) addIssue("endsAt", "durationTooLong");
      if (capacity !== "" && +capacity < attendeeCount) addIssue("capacity", "belowAttendees");
      if (
        visibility === "friends" &&
        storedPlan?.visibility === "university" &&
        attendeeCount > 0
      ) {
        addIssue("visibility", "audienceHasJoined");
      }
    })
    .transform(({ pin, capacity, ...fields }): PlanDetails => ({
      ...fields,
      lat: pin?.lat ?? null,
      lng: pin?.lng ?? null,
      capacity: capacity === "" ? null : +capacity,
    }));
}

export function toPlanFormValues(details: PlanDetails): PlanFormValues {
  const { title, description, category, startsAt, endsAt, placeName, visibility } = details;
  return {
    title,
    description,
    category,
    startsAt,
    endsAt,
    placeName,
    visibility,
    pin: getPlanPin(details),
    capacity: details.capacity?.toString() ?? "",
  };
}

/** An empty form that starts on the first half hour at least an hour after `now`. */
export function createEmptyPlanForm(now: number): PlanFormValues {
  const startsAt = Math.ceil((now + HOUR_MS) / DEFAULT_START_STEP_MS) * DEFAULT_START_STEP_MS;
  return {
    title: "",
    description: "",
    category: "study",
    startsAt,
    endsAt: startsAt + DEFAULT_DURATION_MS,
    placeName: "",
    pin: null,
    capacity: "",
    visibility: "university",
  };
}
