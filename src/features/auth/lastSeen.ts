import { z } from "zod";
import { updateLastSeenContract } from "@domain/auth/callables";
import { MINUTE_MS } from "@domain/time";
import type { Session } from "@/services/session/session";

const CACHE_KEY = "lastSeenReportedAt";
const REPORT_INTERVAL_MS = 15 * MINUTE_MS;

/** Tells the server that this device is in use, at most once an interval. It never rejects. */
export async function reportLastSeen(session: Session, now: number): Promise<void> {
  const reportedAt = (await session.cache.read(CACHE_KEY, z.number())) ?? session.linkedAt;
  if (now - reportedAt < REPORT_INTERVAL_MS) return;
  try {
    await session.call(updateLastSeenContract, {});
    await session.cache.writeEvictable(CACHE_KEY, now);
  } catch {
    // The next launch or return to the foreground reports again.
  }
}
