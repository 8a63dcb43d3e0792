import type { FunctionServices } from "../FunctionServices";
import { removeMedia } from "./removeMedia";

/** Removes everything that the user uploaded, including chat attachments, which no document lists. */
export async function purgeMediaData(
  userId: string,
  services: Pick<FunctionServices, "mediaStorage">,
): Promise<void> {
  const objectKeys = (await services.mediaStorage?.listObjects(`${userId}/`)) ?? [];
  const keys = new Set(objectKeys.map((objectKey) => objectKey.replace(/\/[^/]+$/, "")));
  await removeMedia(
    services,
    userId,
    [...keys].map((key) => ({ key })),
  );
}
