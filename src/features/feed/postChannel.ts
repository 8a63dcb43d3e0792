import { doc, serverTimestamp } from "firebase/firestore";
import { z } from "zod";
import { createPostFields } from "@domain/feed/post";
import { mediaReferenceSchema } from "@domain/media/mediaReference";
import { audienceSchema } from "@domain/schemas";
import { createId } from "@/services/crypto/createId";
import { createDocumentOnce } from "@/services/firebase/createDocumentOnce";
import { discardStagedMedia, stagedMediaSchema } from "@/services/media/stagedMedia";
import { removeUploadedMedia, uploadMedia } from "@/services/media/uploadMedia";
import type { QueueItem, SendContext } from "@/services/queue/queueTypes";
import { defineSessionSingleton, type Session } from "@/services/session/session";
import { getFeedList } from "./postLists";

const pendingPostSchema = z.object({
  text: z.string(),
  audience: audienceSchema,
  isStory: z.boolean(),
  media: z.array(stagedMediaSchema),
  /** The references of the leading items of `media`, which a retry need not upload again. */
  uploaded: z.array(mediaReferenceSchema),
});
export type PendingPost = z.infer<typeof pendingPostSchema>;

async function uploadRemainingMedia(
  session: Session,
  payload: PendingPost,
  { reportProgress, savePayload }: SendContext<PendingPost>,
) {
  let { uploaded } = payload;
  for (const staged of payload.media.slice(uploaded.length)) {
    const uploadedCount = uploaded.length;
    const reference = await uploadMedia(session, staged, (fraction) =>
      reportProgress((uploadedCount + fraction) / payload.media.length),
    );
    uploaded = [...uploaded, reference];
    await savePayload({ ...payload, uploaded });
  }
  return uploaded;
}

async function discardStagedFiles(session: Session, { media }: PendingPost): Promise<void> {
  await Promise.all(media.map((staged) => discardStagedMedia(session, staged)));
}

export const getPostChannel = defineSessionSingleton((session) =>
  session.writeQueue.openChannel({
    kind: "post",
    payloadSchema: pendingPostSchema,
    async send({ id, payload }, context) {
      context.reportProgress(0);
      const media = await uploadRemainingMedia(session, payload, context);
      const fields = createPostFields(session, { ...payload, media });
      await createDocumentOnce(doc(session.firestore, "posts", id), {
        ...fields,
        createdAt: serverTimestamp(),
      });
      await discardStagedFiles(session, payload);

      const post = { ...fields, id, createdAt: Date.now(), likesCountedAt: 0 };
      if (!post.isStory) getFeedList(session).insertItem(post, post.createdAt);
    },
  }),
);

/** Stories keep their order. A post waits for no other, such as one with a long video. */
export function queuePost(session: Session, content: Omit<PendingPost, "uploaded">): Promise<void> {
  const id = createId();
  return getPostChannel(session).enqueue({
    id,
    orderKey: content.isStory ? "stories" : id,
    payload: { ...content, uploaded: [] },
  });
}

/** Drops a post that is not being sent, with its files on the device and in the media store. */
export async function discardPendingPost(session: Session, item: QueueItem<PendingPost>) {
  await getPostChannel(session).remove(item.id);
  await discardStagedFiles(session, item.payload);
  // Offline this fails, which only leaves ciphertext whose key no longer exists.
  await Promise.allSettled(
    item.payload.uploaded.map((reference) => removeUploadedMedia(session, reference)),
  );
}
