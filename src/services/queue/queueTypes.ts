import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import { Failure } from "@domain/failure";

export const queueItemSchema = z.object({
  id: z.string(),
  kind: z.string(),
  /** Items with the same key are sent one at a time, in order. */
  orderKey: z.string(),
  payload: z.unknown(),
  status: z.enum(["pending", "failed"]),
  attemptCount: z.int(),
  /** Why the item failed, or why it is waiting. */
  reason: z.string().nullable(),
  /** Upload progress from 0 to 1. */
  progress: z.number().nullable(),
  createdAt: z.number(),
});

export type QueueItem<Payload = unknown> = Omit<z.infer<typeof queueItemSchema>, "payload"> & {
  payload: Payload;
};

/** The `reason` of an item that `cancel` stopped. */
export const CANCELLED_REASON = "cancelledByUser";

/** Thrown by `send` when no retry can succeed: the item fails at once. */
export class PermanentFailure extends Failure {}

/** Thrown by `send` when the item must wait for something else: no attempt is counted. */
export class DeferredFailure extends Failure {}

export interface SendContext<Payload> {
  /** Persists work that a later attempt need not repeat, such as a finished upload. */
  savePayload(payload: Payload): Promise<void>;
  reportProgress(fraction: number): void;
  /** Aborted by `cancel`. `send` then rejects at its next step, and no attempt is counted. */
  signal: AbortSignal;
}

export interface WriteHandler<Payload> {
  kind: string;
  payloadSchema: z.ZodType<Payload>;
  /** For work that the user never sees: a failed item is dropped, and `countItems` skips the kind. */
  isBestEffort?: boolean;
  /** Must be idempotent: the app can restart after the write lands and before the item is removed. */
  send(item: QueueItem<Payload>, context: SendContext<Payload>): Promise<void>;
}

/** The items of one kind. */
export interface WriteChannel<Payload> {
  store: StoreApi<{ items: QueueItem<Payload>[] }>;
  /** Shows the item in `store` at once and resolves when it is persisted. If that fails, it is dropped. */
  enqueue(item: { id: string; orderKey: string; payload: Payload }): Promise<void>;
  /** Sends a failed or deferred item again, with a new count of attempts. */
  retry(id: string): void;
  /** Marks the item failed at once. A `send` that is past its last check of `signal` still completes. */
  cancel(id: string): void;
  remove(id: string): Promise<void>;
}

export interface WriteQueue {
  /** Starts sending the persisted and future items of `handler.kind`. Call it once a session. */
  openChannel<Payload>(handler: WriteHandler<Payload>): WriteChannel<Payload>;
  /** Sends the items that wait for a retry at once. An attempt in flight is not counted if it fails. */
  handleReconnect(): void;
  /** How many of the user's own writes have not been sent. */
  countItems(): number;
  close(): void;
}
