import { z } from "zod";
import { createPersistedStore } from "@/services/session/persistedStore";
import { defineSessionSingleton, type Session } from "@/services/session/session";

const stateSchema = z.object({ numbersByUser: z.record(z.string(), z.string().nullable()) });

/** The safety number that the user last marked as verified for each partner, on this device. */
export const getVerifiedNumbers = defineSessionSingleton((session) =>
  createPersistedStore(session, "verifiedNumbers", stateSchema, { numbersByUser: {} }),
);

/** Null clears the verification. */
export async function saveVerifiedNumber(session: Session, userId: string, number: string | null) {
  const { store, loaded, save } = getVerifiedNumbers(session);
  await loaded;
  store.setState(({ numbersByUser }) => ({
    numbersByUser: { ...numbersByUser, [userId]: number },
  }));
  await save();
}
