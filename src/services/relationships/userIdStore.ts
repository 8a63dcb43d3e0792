import { createStore, type StoreApi } from "zustand/vanilla";
import type { RemoteValue } from "../session/remoteValue";
import type { Session } from "../session/session";

/** `userIds` keeps its identity until its members change. */
type UserIdStore = StoreApi<{ userIds: ReadonlySet<string> }>;

/** Keeps `sources` live for the rest of the session, and derives a set of user ids from them. */
export function createUserIdStore(
  session: Session,
  sources: RemoteValue<unknown>[],
  listUserIds: () => string[],
): UserIdStore {
  const store: UserIdStore = createStore(() => ({ userIds: new Set(listUserIds()) }));

  function updateUserIds(): void {
    const previousIds = store.getState().userIds;
    const userIds = new Set(listUserIds());
    const isUnchanged =
      userIds.size === previousIds.size && [...userIds].every((id) => previousIds.has(id));
    if (!isUnchanged) store.setState({ userIds });
  }

  for (const source of sources) {
    session.onClose(source.store.subscribe(updateUserIds));
    session.onClose(source.retain());
  }
  return store;
}
