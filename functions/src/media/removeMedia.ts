import { isOwnedBy, type MediaReference } from "@domain/media/mediaReference";
import type { FunctionServices } from "../FunctionServices";
import { excludeHeldMediaKeys } from "../moderation/mediaHolds";

/**
 * Removes the stored objects of those `references` that `ownerId` uploaded. Media that an open
 * report holds is removed when that report is resolved. It is idempotent.
 */
export async function removeMedia(
  { mediaStorage }: Pick<FunctionServices, "mediaStorage">,
  ownerId: string,
  references: Pick<MediaReference, "key">[],
): Promise<void> {
  const ownKeys = references.map(({ key }) => key).filter((key) => isOwnedBy(key, ownerId));
  if (!mediaStorage || ownKeys.length === 0) return;
  for (const key of await excludeHeldMediaKeys(ownerId, ownKeys)) {
    await mediaStorage.removeObjects(await mediaStorage.listObjects(`${key}/`));
  }
}
