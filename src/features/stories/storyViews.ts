import {
  collection,
  collectionGroup,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from "firebase/firestore";
import { createStore } from "zustand/vanilla";
import { storyViewSchema, type StoryView } from "@domain/stories/storyView";
import { createRemoteQuery, type RemoteValue } from "@/services/session/remoteValue";
import { defineSessionSingleton, type Session } from "@/services/session/session";
import { getOldestStoryTime } from "./stories";

const MAX_LISTED_VIEW_COUNT = 1000;

/** The views that the server has recorded for this user, from any device. */
export const getOwnViews = defineSessionSingleton((session) =>
  createRemoteQuery(
    session,
    "ownStoryViews",
    query(
      collectionGroup(session.firestore, "views"),
      where("userId", "==", session.userId),
      where("createdAt", ">", getOldestStoryTime()),
    ),
    storyViewSchema,
  ),
);

/** The stories seen since launch, so that a ring changes at once, also offline. */
export const getRecentlySeenStore = defineSessionSingleton(() =>
  createStore<{ storyIds: string[] }>(() => ({ storyIds: [] })),
);

export function markStorySeen(session: Session, storyId: string): void {
  const store = getRecentlySeenStore(session);
  const { storyIds } = store.getState();
  const recordedViews = getOwnViews(session).store.getState().value ?? [];
  if (storyIds.includes(storyId) || recordedViews.some((view) => view.storyId === storyId)) return;
  store.setState({ storyIds: [...storyIds, storyId] });

  const { firestore, userId } = session;
  const view = { userId, storyId, createdAt: serverTimestamp() };
  // A denial means that the story has just ended or that another device recorded the view first.
  setDoc(doc(firestore, "posts", storyId, "views", userId), view).catch(() => {});
}

const getViewListsByStory = defineSessionSingleton(
  () => new Map<string, RemoteValue<StoryView[]>>(),
);

/** The views of one of the user's own stories, newest first. */
export function getStoryViews(session: Session, storyId: string): RemoteValue<StoryView[]> {
  const viewLists = getViewListsByStory(session);
  const views = collection(session.firestore, "posts", storyId, "views");
  const viewList =
    viewLists.get(storyId) ??
    createRemoteQuery(
      session,
      views.path,
      query(views, orderBy("createdAt", "desc"), limit(MAX_LISTED_VIEW_COUNT)),
      storyViewSchema,
    );
  viewLists.set(storyId, viewList);
  return viewList;
}
