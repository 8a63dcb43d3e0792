import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { MAX_PHOTO_COUNT, postTextSchema } from "@domain/feed/post";
import { audienceSchema, type Audience } from "@domain/schemas";
import { getPostChannel, queuePost, type PendingPost } from "@/features/feed/postChannel";
import { abandonUpload } from "@/services/media/abandonUpload";
import {
  discardStagedMedia,
  stagedMediaSchema,
  type StagedMedia,
} from "@/services/media/stagedMedia";
import type { QueueItem } from "@/services/queue/queueTypes";
import { defineSessionSingleton, type Session } from "@/services/session/session";

const CACHE_KEY = "postDraft";

const draftSchema = z.object({
  text: z.string(),
  media: z.array(stagedMediaSchema),
  /** Null until the user picks one: the default from Settings applies. */
  audience: audienceSchema.nullable(),
  isStory: z.boolean(),
});
export type Draft = z.infer<typeof draftSchema>;

const EMPTY_DRAFT: Draft = { text: "", media: [], audience: null, isStory: false };

export function isDraftEmpty({ text, media }: Draft): boolean {
  return text.trim() === "" && media.length === 0;
}

/** What the Composer holds. Every change is stored, so it outlasts the screen and a restart. */
export const getDraftStore = defineSessionSingleton((session) => {
  const store = createStore<Draft>(() => EMPTY_DRAFT);
  void session.cache.read(CACHE_KEY, draftSchema).then((stored) => {
    if (stored && !isDraftEmpty(stored) && isDraftEmpty(store.getState())) store.setState(stored);
    // With the storage full the draft stays in memory, and posting it reports the failure.
    store.subscribe((draft) => session.cache.writeDurable(CACHE_KEY, draft).catch(() => {}));
  });
  return store;
});

/** The part of `candidates` that one post can hold: up to ten photos, or else one video. */
export function selectPostMedia(candidates: StagedMedia[]): StagedMedia[] {
  const photos = candidates.filter(({ kind }) => kind === "photo");
  return photos.length > 0 ? photos.slice(0, MAX_PHOTO_COUNT) : candidates.slice(0, 1);
}

/** Resolves to false if some of `pickedMedia` did not fit and was dropped. */
export async function addDraftMedia(session: Session, pickedMedia: StagedMedia[]) {
  const store = getDraftStore(session);
  const candidates = [...store.getState().media, ...pickedMedia];
  const media = selectPostMedia(candidates);
  store.setState({ media });
  const dropped = candidates.filter((staged) => !media.includes(staged));
  await Promise.all(dropped.map((staged) => discardStagedMedia(session, staged)));
  return dropped.length === 0;
}

export function removeDraftMedia(session: Session, staged: StagedMedia): Promise<void> {
  const store = getDraftStore(session);
  store.setState({ media: store.getState().media.filter(({ id }) => id !== staged.id) });
  // Media that came back through `moveToDraft` may be partly uploaded.
  return abandonUpload(session, staged);
}

export async function discardDraft(session: Session): Promise<void> {
  const store = getDraftStore(session);
  const { media } = store.getState();
  store.setState({ text: "", media: [] });
  await Promise.all(media.map((staged) => abandonUpload(session, staged)));
}

/** Hands the draft to the write queue and empties it. Each photo of a story becomes its own story. */
export async function submitDraft(session: Session, audience: Audience): Promise<void> {
  const store = getDraftStore(session);
  const { media, isStory } = store.getState();
  const text = postTextSchema.parse(store.getState().text);
  const mediaGroups = isStory && media.length > 1 ? media.map((staged) => [staged]) : [media];
  await Promise.all(
    mediaGroups.map((group, index) =>
      queuePost(session, { text: index === 0 ? text : "", media: group, audience, isStory }),
    ),
  );
  store.setState(EMPTY_DRAFT);
}

/** Takes a post that is not being sent out of the write queue. It replaces the draft, which must be empty. */
export function moveToDraft(session: Session, { id, payload }: QueueItem<PendingPost>) {
  const { text, media, audience, isStory } = payload;
  getDraftStore(session).setState({ text, media, audience, isStory });
  return getPostChannel(session).remove(id);
}
