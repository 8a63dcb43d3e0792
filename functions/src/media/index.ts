import { removeOwnMediaContract, signMediaUploadContract } from "@domain/media/callables";
import { DAILY_UPLOAD_MEGABYTES, MEGABYTE } from "@domain/media/limits";
import { isOwnedBy } from "@domain/media/mediaReference";
import { DAY_MS, MINUTE_MS } from "@domain/time";
import { createAccountCallable } from "../core/callables";
import { enforceRateLimit, type RateLimit } from "../core/rateLimit";
import { createRefusal } from "../core/refusal";
import type { FunctionServices } from "../FunctionServices";
import type { MediaStorage } from "./MediaStorage";
import { removeMedia } from "./removeMedia";

/** A post with ten photos signs twenty objects. */
const SIGNING_RATE_LIMIT: RateLimit = { maxCount: 240, windowMs: MINUTE_MS };
const DAILY_BYTE_QUOTA: RateLimit = {
  maxCount: DAILY_UPLOAD_MEGABYTES * MEGABYTE,
  windowMs: DAY_MS,
  reason: "uploadQuotaReached",
};

function getMediaStorage({ mediaStorage }: FunctionServices): MediaStorage {
  if (!mediaStorage) throw createRefusal("unavailable", "mediaStorage is not configured");
  return mediaStorage;
}

function checkOwner(key: string, userId: string): void {
  if (!isOwnedBy(key, userId)) {
    throw createRefusal("forbidden", `key ${key} does not belong to userId ${userId}`);
  }
}

export function createMediaFunctions(services: FunctionServices) {
  return {
    signMediaUpload: createAccountCallable(
      signMediaUploadContract,
      async ({ objectKey, byteCount }, { account, now }) => {
        checkOwner(objectKey, account.id);
        const mediaStorage = getMediaStorage(services);
        await enforceRateLimit("uploadedBytes", account.id, DAILY_BYTE_QUOTA, now, byteCount);
        return mediaStorage.signUpload(objectKey, byteCount);
      },
      { rateLimit: SIGNING_RATE_LIMIT },
    ),

    removeOwnMedia: createAccountCallable(
      removeOwnMediaContract,
      async ({ key }, { account }) => {
        checkOwner(key, account.id);
        await removeMedia({ mediaStorage: getMediaStorage(services) }, account.id, [{ key }]);
        return null;
      },
      { allowsSuspended: true },
    ),
  };
}
