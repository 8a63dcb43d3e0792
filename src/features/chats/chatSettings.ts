import { collection, doc, setDoc } from "firebase/firestore";
import { createStore } from "zustand/vanilla";
import { chatSettingsSchema, type ChatSettings } from "@domain/chats/conversation";
import { createId } from "@/services/crypto/createId";
import { createRemoteQuery } from "@/services/session/remoteValue";
import { defineSessionSingleton } from "@/services/session/session";
import { catchDenial } from "@/services/firebase/catchDenial";

export type SettingValues = Omit<ChatSettings, "id">;

export const DEFAULT_SETTINGS: SettingValues = { isMuted: false, isPinned: false };

/** Mutes and pins by conversation id. A change shows at once, and is queued while offline. */
export const getChatSettings = defineSessionSingleton((session) => {
  const documents = collection(session.firestore, "accounts", session.userId, "chatSettings");
  const remoteSettings = createRemoteQuery(session, "chatSettings", documents, chatSettingsSchema);
  const channel = session.writeQueue.openChannel({
    kind: "chatSettings",
    payloadSchema: chatSettingsSchema,
    async send({ payload: { id, ...values } }) {
      // A denial means that the user has left the conversation, so the setting no longer matters.
      await catchDenial(setDoc(doc(documents, id), values));
    },
  });

  function computeState(): { settings: Record<string, SettingValues> } {
    const stored = remoteSettings.store.getState().value ?? [];
    const queued = channel.store.getState().items.filter(({ status }) => status === "pending");
    const entries = [...stored, ...queued.map(({ payload }) => payload)];
    return { settings: Object.fromEntries(entries.map((entry) => [entry.id, entry])) };
  }

  const store = createStore(computeState);
  remoteSettings.store.subscribe(() => store.setState(computeState()));
  channel.store.subscribe(() => store.setState(computeState()));
  session.onClose(remoteSettings.retain());

  return {
    store,
    updateSettings(conversationId: string, changes: Partial<SettingValues>): Promise<void> {
      const current = store.getState().settings[conversationId] ?? DEFAULT_SETTINGS;
      const payload = { ...current, ...changes, id: conversationId };
      return channel.enqueue({ id: createId(), orderKey: "chatSettings", payload });
    },
  };
});
