import type { PushSender } from "../../functions/src/notifications/PushSender";
import type { BackendAddress } from "../ports";

export function createLocalPushSender(address: BackendAddress): PushSender | null {
  return null;
}
