import type { NotificationTarget } from "@domain/notifications/notification";

/** Something that happened, and who should hear of it. It never holds a message's content. */
export interface NotificationEvent extends NotificationTarget {
  /** The same each time that a trigger repeats the event. */
  id: string;
  actorId: string;
  /** The title of the plan or group, or null. */
  subject: string | null;
  recipientIds: string[];
}
