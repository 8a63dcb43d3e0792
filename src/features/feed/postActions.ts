import { deleteDoc, doc, serverTimestamp, updateDoc } from "firebase/firestore";
import { requireNetwork } from "@/services/session/requireNetwork";
import type { Session } from "@/services/session/session";
import { listPostLists } from "./postLists";

export async function editPostText(session: Session, postId: string, text: string): Promise<void> {
  requireNetwork(session);
  await updateDoc(doc(session.firestore, "posts", postId), { text, editedAt: serverTimestamp() });
}

/** Deletes the user's own post or story. The server then removes its comments, likes and media. */
export async function deletePost(session: Session, postId: string): Promise<void> {
  requireNetwork(session);
  await deleteDoc(doc(session.firestore, "posts", postId));
  for (const list of listPostLists(session)) list.removeItem(postId);
}
