import type { NotificationCategory } from "@domain/notifications/notification";
import type { IconRole } from "@/components/ui/iconGlyphs";
import type { AccentName } from "@/styles/colors";

export const CATEGORY_STYLES: Record<NotificationCategory, { icon: IconRole; accent: AccentName }> =
  {
    messages: { icon: "chats", accent: "pink" },
    calls: { icon: "call", accent: "lime" },
    comments: { icon: "comment", accent: "blue" },
    likes: { icon: "like", accent: "pink" },
    plans: { icon: "plans", accent: "yellow" },
    friends: { icon: "friends", accent: "violet" },
  };
