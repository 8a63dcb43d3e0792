import type { SessionServices } from "../AppServices";
import type { Identity } from "./identity";

// A sign-out that cannot reach the server leaves its device linked. The id is kept in the secure
// store, which `eraseDeviceData` does not clear, so that the user's next sign-in can revoke it.

function getStoreKey(userId: string): string {
  return `unrevokedDeviceId.${userId}`;
}

export function saveUnrevokedDeviceId(
  { secureStore }: SessionServices,
  { userId, deviceId }: Pick<Identity, "userId" | "deviceId">,
): Promise<void> {
  return secureStore.setItem(getStoreKey(userId), deviceId);
}

export function findUnrevokedDeviceId({ secureStore }: SessionServices, userId: string) {
  return secureStore.getItem(getStoreKey(userId));
}

export function removeUnrevokedDeviceId({ secureStore }: SessionServices, userId: string) {
  return secureStore.removeItem(getStoreKey(userId));
}
