import { doc, updateDoc } from "firebase/firestore";
import type { MediaReference } from "@domain/media/mediaReference";
import type { Session } from "@/services/session/session";

export function saveAvatar(session: Session, avatar: MediaReference | null): Promise<void> {
  return updateDoc(doc(session.firestore, "users", session.userId), { avatar });
}
