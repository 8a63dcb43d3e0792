import { useTranslation } from "react-i18next";
import type { SheetAction } from "@/components/ui/ActionSheet";
import { useChatSettings } from "./useChatSettings";

/** The pin and mute rows of a chat's menu. */
export function useSettingActions(conversationId: string): SheetAction[] {
  const { t } = useTranslation("chats");
  const { isMuted, isPinned, updateSettings } = useChatSettings(conversationId);
  return [
    {
      icon: isPinned ? "unpin" : "pin",
      label: t(isPinned ? "menu.unpin" : "menu.pin"),
      onPress: () => updateSettings({ isPinned: !isPinned }),
    },
    {
      icon: isMuted ? "notifications" : "mute",
      label: t(isMuted ? "menu.unmute" : "menu.mute"),
      onPress: () => updateSettings({ isMuted: !isMuted }),
    },
  ];
}
