import { MINUTE_MS } from "@domain/time";
import { getUniversity } from "./accounts";

const MAX_AGE_MS = 10 * MINUTE_MS;

const cachedTimeZones = new Map<string, { timeZone: string; readAt: number }>();

/** A university's time zone. An instance reads it again when its copy is `MAX_AGE_MS` old. */
export async function getTimeZone(universityId: string, now: number): Promise<string> {
  const cached = cachedTimeZones.get(universityId);
  if (cached && now - cached.readAt < MAX_AGE_MS) return cached.timeZone;
  const { timeZone } = await getUniversity(universityId);
  cachedTimeZones.set(universityId, { timeZone, readAt: now });
  return timeZone;
}
