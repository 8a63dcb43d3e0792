import { useTranslation } from "react-i18next";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { useSession } from "@/hooks/contexts";
import { getConversationList } from "../conversations";
import { markConversationRead } from "../summaries";
import { useConversationTitle } from "../useNames";
import { useSettingActions } from "../useSettingActions";
import type { ChatRowData } from "./chatRows";

export function ChatRowMenu({ row, onClose }: { row: ChatRowData; onClose(): void }) {
  const { t } = useTranslation("chats");
  const session = useSession();
  const { id, memberIds } = row.conversation;
  const settingActions = useSettingActions(id);
  const isMember = memberIds.includes(session.userId);

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={useConversationTitle(row.conversation)}
      actions={[
        row.unreadCount > 0 && {
          icon: "delivered",
          label: t("menu.markRead"),
          onPress: () => markConversationRead(session, id),
        },
        ...(isMember ? settingActions : []),
        !isMember && {
          icon: "delete",
          label: t("menu.remove"),
          isDestructive: true,
          onPress: () => getConversationList(session).removeFormer(id),
        },
      ]}
    />
  );
}
