import { mediaKeySchema } from "@domain/media/mediaReference";
import { createId } from "../crypto/createId";
import { defineSessionSingleton, type Session } from "../session/session";
import { discardStagedMedia, getMediaKey, type StagedMedia } from "./stagedMedia";

// The server cannot read the references in chat messages, so it cannot tell which uploads are
// unused. The device that made an upload removes it.

/** Open it when the session starts, so that the removals of an earlier run resume. */
export const getUploadRemovalChannel = defineSessionSingleton((session) =>
  session.writeQueue.openChannel({
    kind: "uploadRemoval",
    payloadSchema: mediaKeySchema,
    isBestEffort: true,
    send: ({ payload: key }) => session.services.media.store.remove(key),
  }),
);

/**
 * Discards media that no document references, and queues the removal of the parts that were
 * uploaded. Pass the `orderKey` of a queued write that may still be uploading it.
 */
export async function abandonUpload(
  session: Session,
  staged: StagedMedia,
  orderKey = staged.id,
): Promise<void> {
  const payload = getMediaKey(session.userId, staged.id);
  await Promise.all([
    getUploadRemovalChannel(session).enqueue({ id: createId(), orderKey, payload }),
    discardStagedMedia(session, staged),
  ]);
}
