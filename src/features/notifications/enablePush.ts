import { registerPushTokenContract } from "@domain/notifications/callables";
import type { Push } from "@/services/push/Push";
import type { Session } from "@/services/session/session";

/**
 * Asks for permission, unless `shouldPrompt` is false, and gives the server this device's token.
 * Resolves to false without permission.
 */
export async function enablePush(
  session: Session,
  push: Push,
  { shouldPrompt } = { shouldPrompt: true },
): Promise<boolean> {
  const pushToken = await push.register({ shouldPrompt });
  if (pushToken) await session.call(registerPushTokenContract, pushToken);
  return pushToken !== null;
}
