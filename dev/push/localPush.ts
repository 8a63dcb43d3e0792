import { createId } from "@/services/crypto/createId";
import type { Push, PushMessage } from "@/services/push/Push";
import type { OutgoingPush } from "../../functions/src/notifications/PushSender";
import type { BackendAddress } from "../ports";

const RETRY_DELAY_MS = 2000;

/** `askable` becomes `granted` at the first prompt. */
type Permission = "granted" | "askable" | "refused";

/** Receives the stand-in gateway's pushes while the app is open. */
export function createLocalPush(
  { host, ports }: BackendAddress,
  initialPermission: Permission = "askable",
): Push {
  let token = createId();
  const handlers = new Set<(message: PushMessage) => void>();
  let permission = initialPermission;
  let polling: AbortController | null = null;

  async function pollGateway(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    try {
      const response = await fetch(`http://${host}:${ports.standIns}/push/${token}`, { signal });
      const pushes: OutgoingPush[] = await response.json();
      for (const { title, body, data } of pushes) {
        handlers.forEach((handler) => handler({ title, body, target: data, isTapped: false }));
      }
      void pollGateway(signal);
    } catch {
      if (!signal.aborted) setTimeout(() => void pollGateway(signal), RETRY_DELAY_MS);
    }
  }

  function updatePolling(): void {
    if (permission !== "granted" || handlers.size === 0) {
      polling?.abort();
      polling = null;
    } else if (!polling) {
      polling = new AbortController();
      void pollGateway(polling.signal);
    }
  }

  return {
    async register({ shouldPrompt } = { shouldPrompt: true }) {
      if (shouldPrompt && permission === "askable") permission = "granted";
      updatePolling();
      return permission === "granted" ? { platform: "android", token } : null;
    },
    async unregister() {
      token = createId();
    },
    onMessage(handler) {
      handlers.add(handler);
      updatePolling();
      return () => {
        handlers.delete(handler);
        updatePolling();
      };
    },
  };
}
