import { z } from "zod";
import { defineSessionSingleton, type Session } from "@/services/session/session";
import { createPersistedStore } from "@/services/session/persistedStore";

const MAX_USER_COUNT = 2000;
const MAX_KEY_COUNT = 20;

const knownKeySchema = z.object({
  publicKey: z.string(),
  /** When this device noticed the key, if no system message has announced it. */
  unannouncedAt: z.number().nullable(),
});
type KnownKey = z.infer<typeof knownKeySchema>;

const knownKeysSchema = z.object({ keysByUser: z.record(z.string(), z.array(knownKeySchema)) });
export type KeysByUser = z.infer<typeof knownKeysSchema>["keysByUser"];

/**
 * `directory` is a conversation's `deviceKeys`: the first keys that it lists for a user are trusted.
 * `message` is a message's sender key, and `announcement` a key-changed system message.
 */
export interface KeyObservation {
  source: "directory" | "message" | "announcement";
  userId: string;
  publicKeys: string[];
  time: number;
}

/** Every partner's public keys, so that a new one is noticed even if the server hides the change. */
export const getKnownKeys = defineSessionSingleton((session) =>
  createPersistedStore(session, "knownKeys", knownKeysSchema, { keysByUser: {} }),
);

/** Returns `keys` itself when the observation tells nothing new. */
function applyObservation(
  keys: KnownKey[] | undefined,
  { source, publicKeys, time }: KeyObservation,
) {
  if (!keys && source !== "directory") return keys;
  const isTrusted = !keys || source === "announcement";
  const changedKeys = publicKeys.filter((publicKey) => {
    const known = keys?.find((key) => key.publicKey === publicKey);
    return !known || (isTrusted && known.unannouncedAt !== null);
  });
  if (changedKeys.length === 0) return keys;
  return [
    ...(keys ?? []).filter(({ publicKey }) => !changedKeys.includes(publicKey)),
    ...changedKeys.map((publicKey) => ({ publicKey, unannouncedAt: isTrusted ? null : time })),
  ].slice(-MAX_KEY_COUNT);
}

export async function recordKeyObservations(session: Session, observations: KeyObservation[]) {
  const { store, loaded, save } = getKnownKeys(session);
  await loaded;
  const { keysByUser } = store.getState();
  const changes: KeysByUser = {};
  for (const observation of observations) {
    const keys = changes[observation.userId] ?? keysByUser[observation.userId];
    const updatedKeys = applyObservation(keys, observation);
    if (updatedKeys && updatedKeys !== keys) changes[observation.userId] = updatedKeys;
  }
  if (Object.keys(changes).length === 0) return;
  const entries = Object.entries({ ...keysByUser, ...changes }).slice(-MAX_USER_COUNT);
  store.setState({ keysByUser: Object.fromEntries(entries) });
  await save();
}
