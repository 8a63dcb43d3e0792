import { doc, writeBatch } from "firebase/firestore";
import type { MediaReference } from "@domain/media/mediaReference";
import type { ProfileFormOutput } from "@domain/profile/profileForm";
import { requireNetwork } from "@/services/session/requireNetwork";
import type { Session } from "@/services/session/session";

interface ProfileChanges extends ProfileFormOutput {
  /** Undefined leaves the picture as it is, and null removes it. */
  avatar?: MediaReference | null;
  cover?: MediaReference | null;
}

/** Writes both of the user's documents, or neither. The server removes a replaced picture. */
export async function saveProfile(
  session: Session,
  { displayName, avatar, cover, ...details }: ProfileChanges,
): Promise<void> {
  requireNetwork(session);
  const { firestore, userId } = session;
  await writeBatch(firestore)
    .update(doc(firestore, "users", userId), {
      displayName,
      ...(avatar !== undefined && { avatar }),
    })
    .update(doc(firestore, "profiles", userId), {
      ...details,
      ...(cover !== undefined && { cover }),
    })
    .commit();
}
