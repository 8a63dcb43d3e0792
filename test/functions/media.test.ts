import { DAILY_UPLOAD_MEGABYTES, MEGABYTE } from "@domain/media/limits";
import { PART_BYTE_COUNT } from "@domain/media/mediaReference";
import { DAY_MS } from "@domain/time";
import { getBackendAddress } from "../../dev/backend/environment";
import { createDiskMediaStorage } from "../../dev/media/diskMediaStorage";
import { getMediaUrl } from "../../dev/media/mediaUrl";
import { firestore } from "../../functions/src/core/firebase";
import { enforceRateLimit } from "../../functions/src/core/rateLimit";
import { createMediaFunctions } from "../../functions/src/media";
import { purgeMediaData } from "../../functions/src/media/purge";
import { removeMedia } from "../../functions/src/media/removeMedia";
import { matchRefusal, runCallable } from "../support/clients";
import { createTestCampus, createTestId, suspendTestUser } from "../support/factories";
import {
  createTestMediaReference,
  isMediaStored,
  uploadTestPhoto,
} from "../support/mediaFactories";

const services = { mediaStorage: createDiskMediaStorage(getBackendAddress()) };
const { signMediaUpload, removeOwnMedia } = createMediaFunctions(services);

let maya;
let tomas;
beforeEach(async () => {
  ({ maya, tomas } = await createTestCampus());
});

function createUploadRequest(owner, overrides = {}) {
  return { objectKey: `${createTestMediaReference(owner).key}/full-0`, byteCount: 4, ...overrides };
}

async function putBytes({ url, headers }, byteCount) {
  const target = new URL(url, getMediaUrl(getBackendAddress()));
  return (await fetch(target, { method: "PUT", headers, body: Buffer.alloc(byteCount) })).status;
}

describe("signMediaUpload", () => {
  const signUpload = (user, request) => runCallable(signMediaUpload, user, request);

  it("signs a URL that stores an object of the stated size", async () => {
    expect(await putBytes(await signUpload(maya, createUploadRequest(maya)), 4)).toBe(200);
  });

  it("signs a URL that refuses another size", async () => {
    expect(await putBytes(await signUpload(maya, createUploadRequest(maya)), 5)).toBe(403);
  });

  it("signs a URL that cannot replace an object", async () => {
    const signedUpload = await signUpload(maya, createUploadRequest(maya));
    await putBytes(signedUpload, 4);

    expect(await putBytes(signedUpload, 4)).toBe(412);
  });

  it("refuses another user's key", async () => {
    await expect(signUpload(maya, createUploadRequest(tomas))).rejects.toMatchObject(
      matchRefusal("forbidden"),
    );
  });

  it.each([
    ["a part over the size limit", { byteCount: PART_BYTE_COUNT + 29 }],
    ["an empty part", { byteCount: 0 }],
    ["a key with extra path segments", { objectKey: "maya/../tomas/full-0" }],
  ])("refuses %s", async (_, overrides) => {
    await expect(signUpload(maya, createUploadRequest(maya, overrides))).rejects.toMatchObject(
      matchRefusal("invalidInput"),
    );
  });

  it("refuses a suspended user", async () => {
    await suspendTestUser(maya);

    await expect(signUpload(maya, createUploadRequest(maya))).rejects.toMatchObject(
      matchRefusal("suspended"),
    );
  });

  it("refuses the byte that exceeds the daily quota", async () => {
    const quota = { maxCount: DAILY_UPLOAD_MEGABYTES * MEGABYTE, windowMs: DAY_MS };
    await enforceRateLimit("uploadedBytes", maya.userId, quota, Date.now(), quota.maxCount - 3);

    await expect(signUpload(maya, createUploadRequest(maya))).rejects.toMatchObject(
      matchRefusal("uploadQuotaReached"),
    );
  });

  it("is unavailable when no storage is configured", async () => {
    const callable = createMediaFunctions({ mediaStorage: null }).signMediaUpload;

    await expect(runCallable(callable, maya, createUploadRequest(maya))).rejects.toMatchObject(
      matchRefusal("unavailable"),
    );
  });
});

describe("removal", () => {
  it("refuses a request to remove another user's media", async () => {
    const { key } = await uploadTestPhoto(tomas);

    await expect(runCallable(removeOwnMedia, maya, { key })).rejects.toMatchObject(
      matchRefusal("forbidden"),
    );
  });

  it("leaves another user's media that a document refers to", async () => {
    const reference = await uploadTestPhoto(tomas);

    await removeMedia(services, maya.userId, [reference]);

    expect(await isMediaStored(reference)).toBe(true);
  });

  it("keeps media that an open report holds", async () => {
    const { key } = await uploadTestPhoto(maya);
    const evidence = firestore.doc(`reportEvidence/${createTestId()}`);
    await evidence.set({ authorId: maya.userId, mediaKeys: [key] });

    await runCallable(removeOwnMedia, maya, { key });

    expect(await isMediaStored({ key })).toBe(true);
  });

  it("purges all of one user's uploads and no one else's", async () => {
    const references = await Promise.all([maya, maya, tomas].map(uploadTestPhoto));

    await purgeMediaData(maya.userId, services);

    expect(await Promise.all(references.map(isMediaStored))).toEqual([false, false, true]);
  });
});
