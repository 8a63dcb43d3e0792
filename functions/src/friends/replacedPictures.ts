import { onDocumentUpdated } from "firebase-functions/firestore";
import type { FunctionServices } from "../FunctionServices";
import { removeMedia } from "../media/removeMedia";

/** A trigger that removes the picture in `field` from the media store when it is replaced or cleared. */
export function createPictureCleanup(
  services: FunctionServices,
  collection: "users" | "profiles",
  field: "avatar" | "cover",
) {
  return onDocumentUpdated(
    { document: `${collection}/{userId}`, retry: true },
    async ({ data }) => {
      const key: string | undefined = data?.before.get(field)?.key;
      if (!data || key === undefined || key === data.after.get(field)?.key) return;
      await removeMedia(services, data.before.id, [{ key }]);
    },
  );
}
