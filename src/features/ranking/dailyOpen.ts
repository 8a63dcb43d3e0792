import { z } from "zod";
import { claimDailyOpenContract } from "@domain/tokens/callables";
import type { Session } from "@/services/session/session";

const CACHE_KEY = "claimedDailyOpen";

/** Asks for the daily award, unless this device knows that it was given on `dayKey`. */
export async function claimDailyOpen(session: Session, dayKey: string): Promise<void> {
  if ((await session.cache.read(CACHE_KEY, z.string())) === dayKey) return;
  const claim = await session.call(claimDailyOpenContract, {});
  await session.cache.writeEvictable(CACHE_KEY, claim.dayKey);
}
