import { getDocsFromServer } from "firebase/firestore";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { getFailureReason } from "@/services/firebase/failureReason";
import { defineSessionSingleton, type Session } from "@/services/session/session";
import {
  chatMessageSchema,
  mergeMessages,
  PROVISIONAL_UPDATED_AT,
  type ChatMessage,
} from "./chatMessage";
import { HISTORY_PAGE_SIZE, queryHistory } from "./receiving/messageQueries";
import { fetchMessage, readMessages } from "./receiving/messageReader";

/** How many of a conversation's latest messages stay in memory and in the cache. */
const TAIL_LENGTH = 200;

const tailSchema = z.object({
  /** The latest messages with no gap, oldest first. */
  messages: z.array(chatMessageSchema),
  /** The server has nothing earlier for this device. */
  hasFullHistory: z.boolean(),
});
type Tail = z.infer<typeof tailSchema>;

interface ThreadState extends Tail {
  /** Known messages from before `messages`: quoted ones, and tombstones. */
  detachedMessages: ChatMessage[];
  /** The cache has been read. */
  isLoaded: boolean;
  isLoadingOlder: boolean;
  /** Why the last page of history did not load. */
  failureReason: string | null;
}

/** The messages of one conversation that this device holds. */
interface Thread {
  store: StoreApi<ThreadState>;
  loaded: Promise<void>;
  /** Keeps older pages in memory until the returned function is called. */
  retain(): () => void;
  /** Applies new and changed messages. Call it after `loaded`. Resolves when they are cached. */
  applyChanges(messages: ChatMessage[]): Promise<void>;
  loadOlder(): Promise<void>;
  /** Fetches a quoted message that is older than the loaded ones. Does nothing when that fails. */
  loadDetached(messageId: string): Promise<void>;
}

function takeTail({ messages, hasFullHistory }: Tail): Tail {
  if (messages.length <= TAIL_LENGTH) return { messages, hasFullHistory };
  return { messages: messages.slice(-TAIL_LENGTH), hasFullHistory: false };
}

function createThread(session: Session, conversationId: string): Thread {
  const cacheKey = `conversations/${conversationId}/messages`;
  const store = createStore<ThreadState>(() => ({
    messages: [],
    hasFullHistory: false,
    detachedMessages: [],
    isLoaded: false,
    isLoadingOlder: false,
    failureReason: null,
  }));
  const loaded = session.cache
    .read(cacheKey, tailSchema)
    .then((tail) => store.setState({ ...tail, isLoaded: true }));
  let retainCount = 0;

  function setMessages(range: Tail): Promise<void> {
    const tail = takeTail(range);
    store.setState(retainCount > 0 ? range : tail);
    return session.cache.writeEvictable(cacheKey, tail);
  }

  function addDetached(messages: ChatMessage[]): void {
    if (messages.length === 0) return;
    store.setState((state) => ({
      detachedMessages: mergeMessages(state.detachedMessages, messages),
    }));
  }

  function applyChanges(changes: ChatMessage[]): Promise<void> {
    const { messages, hasFullHistory } = store.getState();
    // The tombstone of a message from before the range would leave a gap in it.
    const startTime = hasFullHistory ? 0 : (messages[0]?.sentAt ?? Infinity);
    const isDetached = ({ content, sentAt }: ChatMessage) =>
      content.kind === "deleted" && sentAt < startTime;
    addDetached(changes.filter(isDetached));
    const inRange = changes.filter((message) => !isDetached(message));
    return setMessages({ messages: mergeMessages(messages, inRange), hasFullHistory });
  }

  async function fetchOlderPage(): Promise<void> {
    const findOldest = () =>
      store.getState().messages.find(({ updatedAt }) => updatedAt !== PROVISIONAL_UPDATED_AT);
    const oldest = findOldest();
    const snapshot = await getDocsFromServer(queryHistory(session, conversationId, oldest));
    const stored = snapshot.docs.filter(({ metadata }) => !metadata.hasPendingWrites);
    const page = await readMessages(session, stored);
    // The range was trimmed meanwhile, so the page no longer adjoins it.
    if (oldest && (findOldest()?.sentAt ?? 0) > oldest.sentAt) return;

    const { messages, detachedMessages } = store.getState();
    const newerVersions = detachedMessages.filter(({ id }) => page.some((item) => item.id === id));
    void setMessages({
      messages: mergeMessages(messages, [...page, ...newerVersions]),
      hasFullHistory: snapshot.size < HISTORY_PAGE_SIZE,
    });
  }

  return {
    store,
    loaded,
    applyChanges,
    retain() {
      retainCount += 1;
      return () => {
        retainCount -= 1;
        if (retainCount === 0)
          store.setState({ ...takeTail(store.getState()), failureReason: null });
      };
    },
    async loadOlder() {
      await loaded;
      const { hasFullHistory, isLoadingOlder } = store.getState();
      if (hasFullHistory || isLoadingOlder) return;
      store.setState({ isLoadingOlder: true, failureReason: null });
      const failureReason = await fetchOlderPage().then(() => null, getFailureReason);
      store.setState({ isLoadingOlder: false, failureReason });
    },
    async loadDetached(messageId) {
      const message = await fetchMessage(session, conversationId, messageId).catch(() => null);
      if (message) addDetached([message]);
    },
  };
}

const getThreads = defineSessionSingleton(() => new Map<string, Thread>());

export function getThread(session: Session, conversationId: string): Thread {
  const threads = getThreads(session);
  const thread = threads.get(conversationId) ?? createThread(session, conversationId);
  threads.set(conversationId, thread);
  return thread;
}
