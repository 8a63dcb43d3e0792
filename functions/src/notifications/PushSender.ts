import type { NotificationTarget } from "@domain/notifications/notification";
import type { PushToken } from "@domain/notifications/push";

/** One notification for one device. docs/push-gateway.md describes the fields. */
export interface OutgoingPush extends PushToken {
  title: string;
  body: string;
  channel: string;
  sound: string;
  collapseKey: string;
  ttlSec: number;
  data: NotificationTarget;
}

export interface PushSender {
  /** Resolves to the tokens that will never work again. Rejects when nothing was accepted. */
  send(pushes: OutgoingPush[]): Promise<{ rejectedTokens: string[] }>;
}
