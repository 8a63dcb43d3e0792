import type { NotificationTarget } from "@domain/notifications/notification";
import type { PushToken } from "@domain/notifications/push";

export interface PushMessage {
  title: string;
  body: string;
  target: NotificationTarget;
  /** False when it arrived while the app was open, and the system did not show it. */
  isTapped: boolean;
}

export interface Push {
  /**
   * Resolves to the device's token, or to null without permission. It asks for permission unless
   * `shouldPrompt` is false.
   */
  register(options?: { shouldPrompt: boolean }): Promise<PushToken | null>;
  /** Has the system deliver nothing to this phone until the next `register`. */
  unregister(): Promise<void>;
  /** Also passes on the tap that launched the app. Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
