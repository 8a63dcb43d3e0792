import { deleteMessage, getOutbox, sendMessage } from "@/features/chats/sending/outbox";
import { discardPendingPost, getPostChannel, queuePost } from "@/features/feed/postChannel";
import { getUploadRemovalChannel } from "@/services/media/abandonUpload";
import { getMediaKey, stageMedia } from "@/services/media/stagedMedia";
import { PermanentFailure } from "@/services/queue/queueTypes";
import { createTestDirectChat } from "../support/chatFactories";
import { openTestSession } from "../support/clients";
import { createPickedPhoto, isMediaStored } from "../support/mediaFactories";
import { waitUntil } from "../support/waitUntil";

/** A staged photo whose thumbnail will be stored, and whose full rendition will be refused. */
async function stageFailingPhoto() {
  const { maya, conversation } = await createTestDirectChat();
  const session = await openTestSession(maya);
  const { store } = session.services.media;
  const { upload } = store;
  jest
    .spyOn(store, "upload")
    .mockImplementationOnce(upload)
    .mockRejectedValue(new PermanentFailure("uploadQuotaReached", ""));
  const staged = await stageMedia(session, await createPickedPhoto());
  return { session, conversation, staged, key: getMediaKey(maya.userId, staged.id) };
}

function waitForFailedItem(channel) {
  return waitUntil(() => {
    const [item] = channel.store.getState().items;
    expect(item.status).toBe("failed");
    return item;
  });
}

it("removes the partial upload of a failed post that is discarded", async () => {
  const { session, staged, key } = await stageFailingPhoto();
  await queuePost(session, { text: "", audience: "university", isStory: false, media: [staged] });
  const item = await waitForFailedItem(getPostChannel(session));
  expect(await isMediaStored({ key })).toBe(true);

  await discardPendingPost(session, item);

  await waitUntil(async () => expect(await isMediaStored({ key })).toBe(false));
});

it("keeps the uploads of a discarded post whose write may have landed", async () => {
  const { session, staged, key } = await stageFailingPhoto();
  session.network.setState({ isOnline: false });
  const payload = { media: [staged], uploaded: [{ ...staged, key }] };

  await discardPendingPost(session, { id: "post", orderKey: "post", reason: "offline", payload });

  expect(getUploadRemovalChannel(session).store.getState().items).toEqual([]);
});

it("removes the partial upload of a failed message that is deleted", async () => {
  const { session, conversation, staged, key } = await stageFailingPhoto();
  await sendMessage(session, conversation.id, { kind: "photo", staged });
  const { id, payload } = await waitForFailedItem(getOutbox(session));
  expect(await isMediaStored({ key })).toBe(true);

  await deleteMessage(session, { id, ...payload });

  await waitUntil(async () => expect(await isMediaStored({ key })).toBe(false));
});
