import { collection, doc, getDocFromServer, query, where } from "firebase/firestore";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { openDirectConversationContract } from "@domain/chats/callables";
import { conversationSchema, type Conversation } from "@domain/chats/conversation";
import { parseDocument } from "@domain/documents";
import { getPairId } from "@domain/friends/relationship";
import { listenToQuery } from "@/services/firebase/listeners";
import { defineRemoteDocuments } from "@/services/session/remoteValue";
import { defineSessionSingleton, type Session } from "@/services/session/session";
import { recordKeyObservations } from "./knownKeys";
import { createPersistedStore } from "@/services/session/persistedStore";
import { catchDenial } from "@/services/firebase/catchDenial";

const stateSchema = z.object({ conversations: z.array(conversationSchema).optional() });
type ConversationsState = z.infer<typeof stateSchema>;

/** For a conversation that is not in the list yet, such as one that was just created. */
export const getRemoteConversation = defineRemoteDocuments("conversations", conversationSchema);

/** Large plans accumulate, and their keys would fill the storage. Sending fetches them again. */
function omitPlanKeys({ conversations }: ConversationsState): ConversationsState {
  return {
    conversations: conversations?.map((conversation) =>
      conversation.type === "plan" ? { ...conversation, deviceKeys: {} } : conversation,
    ),
  };
}

function toFormerConversation(conversation: Conversation, userId: string): Conversation {
  const omitUser = (userIds: string[]) => userIds.filter((id) => id !== userId);
  const { memberIds, adminIds } = conversation;
  return {
    ...conversation,
    memberIds: omitUser(memberIds),
    adminIds: omitUser(adminIds),
    deviceKeys: {},
  };
}

function recordDirectoryKeys(session: Session, conversations: Conversation[]): Promise<void> {
  const keysByUser = new Map<string, Set<string>>();
  for (const { userId, publicKey } of conversations.flatMap((c) => Object.values(c.deviceKeys))) {
    keysByUser.set(userId, (keysByUser.get(userId) ?? new Set<string>()).add(publicKey));
  }
  const time = Date.now();
  return recordKeyObservations(
    session,
    [...keysByUser].map(([userId, keys]) => ({
      source: "directory",
      userId,
      publicKeys: [...keys],
      time,
    })),
  );
}

/**
 * The user's conversations, live for the whole session. One that the user is no longer in stays,
 * without their id in `memberIds`, so that its history remains readable.
 */
export const getConversationList = defineSessionSingleton((session) => {
  const initialState: ConversationsState = {};
  const { store, loaded, save } = createPersistedStore(
    session,
    "conversations",
    stateSchema,
    initialState,
    omitPlanKeys,
  );
  const statusStore = createStore<{ failureReason: string | null }>(() => ({
    failureReason: null,
  }));
  let unsubscribe: (() => void) | undefined;

  function setConversations(conversations: Conversation[]): void {
    store.setState({ conversations });
    void save();
  }

  async function handleSnapshot(current: Conversation[]): Promise<void> {
    await loaded;
    const currentIds = new Set(current.map(({ id }) => id));
    const former = (store.getState().conversations ?? [])
      .filter(({ id }) => !currentIds.has(id))
      .map((conversation) => toFormerConversation(conversation, session.userId));
    setConversations([...current, ...former]);
    await recordDirectoryKeys(session, current);
  }

  function restartListener(): void {
    unsubscribe?.();
    statusStore.setState({ failureReason: null });
    const conversations = collection(session.firestore, "conversations");
    unsubscribe = listenToQuery(
      query(conversations, where("memberIds", "array-contains", session.userId)),
      conversationSchema,
      {
        onValue: (current) => void handleSnapshot(current),
        onFailure: (failureReason) => statusStore.setState({ failureReason }),
      },
    );
  }

  restartListener();
  session.onClose(() => unsubscribe?.());

  return {
    store,
    statusStore,
    restartListener,
    findById: (id: string) => store.getState().conversations?.find((item) => item.id === id),
    /** Takes a conversation that the user is no longer in off this device's list. */
    removeFormer(id: string): void {
      setConversations((store.getState().conversations ?? []).filter((item) => item.id !== id));
    },
  };
});

/** Resolves to null when the user is not a member. */
export async function fetchConversation(session: Session, conversationId: string) {
  const reference = doc(session.firestore, "conversations", conversationId);
  const snapshot = await catchDenial(getDocFromServer(reference));
  if (!snapshot) return null;
  const conversation = parseDocument(conversationSchema, snapshot);
  await recordDirectoryKeys(session, [conversation]);
  return conversation;
}

/** Resolves to the conversation's id. One that the user already has needs no network. */
export async function openDirectConversation(session: Session, userId: string): Promise<string> {
  const existing = getConversationList(session).findById(getPairId(session.userId, userId));
  if (existing) return existing.id;
  const { conversationId } = await session.call(openDirectConversationContract, { userId });
  return conversationId;
}
