import { randomBytes } from "node:crypto";
import { PART_BYTE_COUNT } from "@domain/media/mediaReference";
import { readUri } from "../../../dev/media/nodeUris";
import { openTestSession } from "../../../test/support/clients";
import { createTestCampus } from "../../../test/support/factories";
import {
  createPickedPhoto,
  createPickedVideo,
  isMediaStored,
  uploadTestPhoto,
} from "../../../test/support/mediaFactories";
import { eraseMediaAtSignOut, getMediaUri, readMediaBytes } from "./downloadMedia";
import { stageMedia } from "./stagedMedia";
import { removeUploadedMedia, uploadMedia } from "./uploadMedia";

let campus;
let session;
beforeAll(async () => {
  campus = await createTestCampus();
});
beforeEach(async () => {
  session = await openTestSession(campus.maya);
});

it("delivers a video of several parts to another user unchanged", async () => {
  const picked = createPickedVideo(20, PART_BYTE_COUNT + 5);
  const reference = await uploadMedia(session, await stageMedia(session, picked));

  const bytes = await readMediaBytes(await openTestSession(campus.tomas), reference);

  expect(Buffer.from(bytes).equals(await readUri(picked.uri))).toBe(true);
});

it("gives the same reference when an upload is repeated", async () => {
  const staged = await stageMedia(session, await createPickedPhoto());

  expect(await uploadMedia(session, staged)).toEqual(await uploadMedia(session, staged));
});

it("shows the sender's own upload without a download", async () => {
  const reference = await uploadMedia(
    session,
    await stageMedia(session, await createPickedPhoto()),
  );
  const getUrl = jest.spyOn(session.services.media.store, "getUrl");

  await getMediaUri(session, reference);

  expect(getUrl).not.toHaveBeenCalled();
});

it("does not show a cached file for a reference with another decryption key", async () => {
  const reference = await uploadTestPhoto(campus.tomas);
  await getMediaUri(session, reference);

  const forged = { ...reference, decryptionKey: randomBytes(32).toString("base64") };

  await expect(getMediaUri(session, forged)).rejects.toMatchObject({ reason: "mediaCorrupt" });
});

it("removes the user's own upload", async () => {
  const reference = await uploadTestPhoto(campus.maya);

  await removeUploadedMedia(session, reference);

  expect(await isMediaStored(reference)).toBe(false);
});

it("erases decrypted and staged files at sign-out", async () => {
  const { cacheDirectory, stagingDirectory } = session.services.media;
  eraseMediaAtSignOut(session);
  await getMediaUri(session, await uploadTestPhoto(campus.tomas));
  await stageMedia(session, await createPickedPhoto());

  await session.close({ isSignOut: true });

  expect([await cacheDirectory.listFiles(), await stagingDirectory.listFiles()]).toEqual([[], []]);
});
