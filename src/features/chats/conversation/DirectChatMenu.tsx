import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet";
import { BlockDialog } from "@/features/friends/BlockDialog";
import { useUser } from "@/hooks/useUser";
import { useSettingActions } from "../useSettingActions";

interface DirectChatMenuProps {
  conversationId: string;
  partnerId: string;
  title: string;
  isOpen: boolean;
  onClose(): void;
}

export function DirectChatMenu({ conversationId, partnerId, ...sheetProps }: DirectChatMenuProps) {
  const { t } = useTranslation(["chats", "common"]);
  const navigation = useNavigation();
  const partner = useUser(partnerId);
  const settingActions = useSettingActions(conversationId);
  const [isBlockDialogOpen, setIsBlockDialogOpen] = useState(false);

  const allActions: SheetAction[] = [
    {
      icon: "profile",
      label: t("menu.viewProfile"),
      onPress: () => navigation.navigate("UserProfile", { userId: partnerId }),
    },
    {
      icon: "verified",
      label: t("menu.safetyNumber"),
      onPress: () => navigation.navigate("SafetyNumber", { conversationId, userId: partnerId }),
    },
    ...settingActions,
    {
      icon: "report",
      label: t("common:actions.report"),
      onPress: () => navigation.navigate("Report", { targetType: "user", targetId: partnerId }),
    },
    {
      icon: "block",
      label: t("menu.block"),
      isDestructive: true,
      onPress: () => setIsBlockDialogOpen(true),
    },
  ];

  return (
    <>
      <ActionSheet {...sheetProps} actions={partner ? allActions : settingActions} />
      {partner && (
        <BlockDialog
          user={partner}
          isOpen={isBlockDialogOpen}
          onClose={() => setIsBlockDialogOpen(false)}
        />
      )}
    </>
  );
}
