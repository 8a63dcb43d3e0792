import { doc, serverTimestamp } from "firebase/firestore";
import { z } from "zod";
import { createPostFields } from "@domain/feed/post";
import { mediaReferenceSchema } from "@domain/media/mediaReference";
import { audienceSchema } from "@domain/schemas";
import { createId } from "@/services/crypto/createId";
import { createDocumentOnce } from "@/services/firebase/createDocumentOnce";
import { abandonUpload } from "@/services/media/abandonUpload";
import { discardStagedMedia, stagedMediaSchema } from "@/services/media/stagedMedia";
import { uploadMedia } from "@/services/media/uploadMedia";
import type { QueueItem, SendContext } from "@/services/queue/queueTypes";
import { defineSessionSingleton, type Session } from "@/services/session/session";
import { throwIfAborted } from "@/services/throwIfAborted";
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
  { reportProgress, savePayload, signal }: SendContext<PendingPost>,
) {
  let { uploaded } = payload;
  for (const staged of payload.media.slice(uploaded.length)) {
    const uploadedCount = uploaded.length;
    const reference = await uploadMedia(
      session,
      staged,
      (fraction) => reportProgress((uploadedCount + fraction) / payload.media.length),
      signal,
    );
    uploaded = [...uploaded, reference];
    await savePayload({ ...payload, uploaded });
  }
  return uploaded;
}

export const getPostChannel = defineSessionSingleton((session) =>
  session.writeQueue.openChannel({
    kind: "post",
    payloadSchema: pendingPostSchema,
    async send({ id, payload }, context) {
      context.reportProgress(0);
      const media = await uploadRemainingMedia(session, payload, context);
      throwIfAborted(context.signal);
      const fields = createPostFields(session, { ...payload, media });
      await createDocumentOnce(doc(session.firestore, "posts", id), {
        ...fields,
        createdAt: serverTimestamp(),
      });
      await Promise.all(payload.media.map((staged) => discardStagedMedia(session, staged)));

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

/** Once every file is uploaded the document is written, and that write cannot be taken back. */
export function isUploadCancellable({ status, payload }: QueueItem<PendingPost>): boolean {
  return status === "pending" && payload.uploaded.length < payload.media.length;
}

/** Drops a post that is not being sent, with its files on the device and in the media store. */
export async function discardPendingPost(session: Session, item: QueueItem<PendingPost>) {
  await getPostChannel(session).remove(item.id);
  const { media, uploaded } = item.payload;
  // Unless the rules denied it, a write whose reply was lost may have published the uploads.
  const mayBePublished = uploaded.length === media.length && item.reason !== "forbidden";
  await Promise.all(
    media.map((staged) =>
      mayBePublished
        ? discardStagedMedia(session, staged)
        : abandonUpload(session, staged, item.orderKey),
    ),
  );
}
