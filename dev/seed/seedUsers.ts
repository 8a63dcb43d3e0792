import { firestore } from "../../functions/src/core/firebase";
import { writeUser } from "../accounts/writeUser";
import { getSeededIdentity, LAKESIDE, MODERATOR_HANDLE, NORTHFIELD, STUDENTS } from "./students";

export async function seedUsers(): Promise<void> {
  for (const { id, ...university } of [NORTHFIELD, LAKESIDE]) {
    await firestore.doc(`universities/${id}`).set(university);
  }
  await Promise.all(
    STUDENTS.map(({ handle, displayName, faculty, headline }) =>
      writeUser(getSeededIdentity(handle), {
        user: { handle, displayName },
        profile: { faculty, headline },
        account: { role: handle === MODERATOR_HANDLE ? "moderator" : "member" },
      }),
    ),
  );
}
