import type { MessageStatus } from "@domain/chats/receipt";
import type { IconRole } from "@/components/ui/iconGlyphs";

export const STATUS_ICONS: Record<MessageStatus, IconRole> = {
  sending: "pending",
  failed: "error",
  sent: "sent",
  delivered: "delivered",
  read: "delivered",
};
