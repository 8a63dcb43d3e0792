import { doc, updateDoc } from "firebase/firestore";
import type { z } from "zod";
import { createStore } from "zustand/vanilla";
import { userSchema } from "@domain/accounts/user";
import { createId } from "@/services/crypto/createId";
import type { QueueItem } from "@/services/queue/queueTypes";
import { defineSessionSingleton } from "@/services/session/session";
import { getRemoteUser } from "@/services/session/sharedDocuments";

const CHANNEL_KIND = "userSettings";

const userSettingsSchema = userSchema.pick({
  profileVisibility: true,
  defaultAudience: true,
  messagePolicy: true,
  language: true,
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

interface UserSettingsState {
  /** The stored settings with the pending changes applied. Undefined until the user has loaded. */
  settings: UserSettings | undefined;
  failedChange: QueueItem | undefined;
}

/** Changes go through the write queue, so that a privacy choice made offline survives a restart. */
export const getUserSettings = defineSessionSingleton((session) => {
  const user = getRemoteUser(session, session.userId);
  const channel = session.writeQueue.openChannel({
    kind: CHANNEL_KIND,
    payloadSchema: userSettingsSchema.partial(),
    send: ({ payload }) => updateDoc(doc(session.firestore, "users", session.userId), payload),
  });

  function computeState(): UserSettingsState {
    const { items } = channel.store.getState();
    const storedSettings = user.store.getState().value ?? undefined;
    const pendingChanges = items.filter((item) => item.status === "pending");
    return {
      settings:
        storedSettings &&
        pendingChanges.reduce<UserSettings>(
          (settings, { payload }) => ({ ...settings, ...payload }),
          storedSettings,
        ),
      failedChange: items.find((item) => item.status === "failed"),
    };
  }

  const store = createStore(computeState);
  const updateStore = () => store.setState(computeState());
  session.onClose(user.retain());
  session.onClose(user.store.subscribe(updateStore));
  session.onClose(channel.store.subscribe(updateStore));

  return {
    store,
    retryChange: channel.retry,
    async changeSettings(change: Partial<UserSettings>): Promise<void> {
      // Retrying an older change of the same setting would undo this one.
      const supersededChanges = channel.store
        .getState()
        .items.filter(
          ({ status, payload }) =>
            status === "failed" && Object.keys(change).some((key) => key in payload),
        );
      await Promise.all([
        ...supersededChanges.map((item) => channel.remove(item.id)),
        channel.enqueue({ id: createId(), orderKey: CHANNEL_KIND, payload: change }),
      ]);
    },
  };
});
