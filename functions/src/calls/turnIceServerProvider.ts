import { createHmac } from "node:crypto";
import { HOUR_MS, SECOND_MS } from "@domain/time";
import type { IceServerProvider } from "./IceServerProvider";

/** An ICE restart allocates again, so the credentials must outlast a long call. */
const CREDENTIAL_LIFETIME_MS = 6 * HOUR_MS;

interface TurnSettings {
  /** `turn:`, `turns:` and `stun:` URLs. */
  urls: string[];
  /** The secret that the TURN server also holds: `static-auth-secret` in coturn. */
  sharedSecret: string;
}

/** Issues credentials by the TURN REST scheme (draft-uberti-behave-turn-rest-00, section 2.2). */
export function createTurnIceServerProvider({
  urls,
  sharedSecret,
}: TurnSettings): IceServerProvider {
  return {
    createIceServers(userId, now) {
      const expirySec = Math.floor((now + CREDENTIAL_LIFETIME_MS) / SECOND_MS);
      const username = `${expirySec}:${userId}`;
      const credential = createHmac("sha1", sharedSecret).update(username).digest("base64");
      return [{ urls, username, credential }];
    },
  };
}
