import type { Push } from "@/services/push/Push";
import type { BackendAddress } from "../ports";

export function createLocalPush(address: BackendAddress): Push {
  return { register: async () => null, onMessage: () => () => {} };
}
