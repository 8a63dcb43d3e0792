import { deleteDoc, doc, serverTimestamp, setDoc } from "firebase/firestore";
import type { User } from "@domain/accounts/user";
import { getBlockId } from "@domain/friends/relationship";
import { getBlockedUserIdStore, getRemoteHiddenUsers } from "@/services/relationships/blocks";
import { requireNetwork } from "@/services/session/requireNetwork";
import type { Session } from "@/services/session/session";
import { getRemoteProfile, getRemoteUser } from "@/services/session/sharedDocuments";

function getBlockReference(session: Session, blockedId: string) {
  return doc(session.firestore, "blocks", getBlockId(session.userId, blockedId));
}

/** The rules check an open listener only at its document's next change, so this starts new ones. */
function invalidateUser(session: Session, userId: string): void {
  getRemoteUser(session, userId).invalidate();
  getRemoteProfile(session, userId).invalidate();
}

export async function blockUser(
  session: Session,
  user: Pick<User, "id" | "displayName" | "handle">,
): Promise<void> {
  requireNetwork(session);
  await setDoc(getBlockReference(session, user.id), {
    blockerId: session.userId,
    blockedId: user.id,
    blockedName: user.displayName,
    blockedHandle: user.handle,
    createdAt: serverTimestamp(),
  });
  invalidateUser(session, user.id);
}

export async function unblockUser(session: Session, userId: string): Promise<void> {
  requireNetwork(session);
  await deleteDoc(getBlockReference(session, userId));
  invalidateUser(session, userId);
}

/** Drops a user's cached name and profile when a block with them begins, and when it ends. */
export function watchBlocks(session: Session): void {
  getBlockedUserIdStore(session);
  const unsubscribe = getRemoteHiddenUsers(session).store.subscribe((state, previousState) => {
    if (!state.value || !previousState.value) return;
    const userIds = new Set(state.value.map((user) => user.id));
    const previousIds = new Set(previousState.value.map((user) => user.id));
    for (const userId of [...userIds, ...previousIds]) {
      if (userIds.has(userId) !== previousIds.has(userId)) invalidateUser(session, userId);
    }
  });
  session.onClose(unsubscribe);
}
