import { deleteDoc, doc, query, serverTimestamp, where } from "firebase/firestore";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { idSchema } from "@domain/schemas";
import { createId } from "@/services/crypto/createId";
import { createDocumentOnce } from "@/services/firebase/createDocumentOnce";
import { listenToQuery } from "@/services/firebase/listeners";
import { defineSessionSingleton, type Session } from "@/services/session/session";

const CACHE_KEY = "reactions";
const MAX_CACHED_POST_COUNT = 200;

/** The count to show until the server has counted again after `countedAt`. */
const expectedLikesSchema = z.object({ count: z.int(), countedAt: z.number() });

const reactionChangeSchema = z.object({
  postId: idSchema,
  field: z.enum(["isLiked", "isSaved"]),
  value: z.boolean(),
  expectedLikes: expectedLikesSchema.optional(),
});
export type ReactionChange = z.infer<typeof reactionChangeSchema>;

const cachedReactionsSchema = z.object({ isLiked: z.boolean(), isSaved: z.boolean() });
type Reactions = z.infer<typeof cachedReactionsSchema> & Pick<ReactionChange, "expectedLikes">;

export const NO_REACTIONS: Reactions = { isLiked: false, isSaved: false };

/** What the server holds of the user's likes and saves, for the posts that have been on screen. */
export const getReactionStore = defineSessionSingleton((session) => {
  const store = createStore(() => ({ byPostId: new Map<string, Reactions>() }));
  const cacheSchema = z.array(z.tuple([z.string(), cachedReactionsSchema]));
  void session.cache.read(CACHE_KEY, cacheSchema).then((cached = []) => {
    store.setState({ byPostId: new Map([...cached, ...store.getState().byPostId]) });
    store.subscribe(({ byPostId }) => {
      const active = [...byPostId].filter(([, { isLiked, isSaved }]) => isLiked || isSaved);
      void session.cache.writeEvictable(CACHE_KEY, active.slice(-MAX_CACHED_POST_COUNT));
    });
  });
  return store;
});

function updateReactions(session: Session, postId: string, changes: Partial<Reactions>): void {
  const store = getReactionStore(session);
  const { byPostId } = store.getState();
  const previous = byPostId.get(postId) ?? NO_REACTIONS;
  const next = { ...previous, ...changes };
  if (!shallow(previous, next)) store.setState({ byPostId: new Map(byPostId).set(postId, next) });
}

function getReactionReference(session: Session, postId: string, field: ReactionChange["field"]) {
  return field === "isLiked"
    ? doc(session.firestore, "posts", postId, "likes", session.userId)
    : doc(session.firestore, "accounts", session.userId, "savedPosts", postId);
}

/**
 * Matches the one document. A listener on the document itself records its absence in the SDK's
 * cache, and on the emulator that record can mask a write made at the same moment.
 */
function queryReaction(session: Session, postId: string, field: ReactionChange["field"]) {
  return query(
    getReactionReference(session, postId, field).parent,
    field === "isLiked" ? where("userId", "==", session.userId) : where("targetId", "==", postId),
  );
}

/** Resolves to false if the server already held the reaction. */
async function writeReaction(session: Session, { postId, field, value }: ReactionChange) {
  const reference = getReactionReference(session, postId, field);
  if (!value) return deleteDoc(reference).then(() => true);
  return createDocumentOnce(
    reference,
    field === "isLiked"
      ? { userId: session.userId, createdAt: serverTimestamp() }
      : { targetId: postId, sortAt: serverTimestamp() },
  );
}

export const getReactionChannel = defineSessionSingleton((session) =>
  session.writeQueue.openChannel({
    kind: "reaction",
    payloadSchema: reactionChangeSchema,
    async send({ payload }) {
      const { postId, field, value, expectedLikes } = payload;
      const hasChanged = await writeReaction(session, payload);
      updateReactions(session, postId, {
        [field]: value,
        ...(hasChanged && expectedLikes && { expectedLikes }),
      });
    },
  }),
);

export function queueReaction(session: Session, change: ReactionChange): Promise<void> {
  const orderKey = `${change.field}/${change.postId}`;
  return getReactionChannel(session).enqueue({ id: createId(), orderKey, payload: change });
}

/** Follows the user's like and save of one post, also from another device. Returns the release function. */
export function watchReactions(session: Session, postId: string): () => void {
  const unsubscribers = reactionChangeSchema.shape.field.options.map((field) =>
    listenToQuery(queryReaction(session, postId, field), z.object({}), {
      onValue: (matches) => updateReactions(session, postId, { [field]: matches.length > 0 }),
      // Only a revoked device is denied these documents, and it is about to be signed out.
      onFailure: () => {},
    }),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
