import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Conversation } from "@domain/chats/conversation";
import { promoteGroupMemberContract, removeGroupMemberContract } from "@domain/groups/callables";
import { UserRow } from "@/components/people/UserRow";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useToast } from "@/components/ui/Toast";
import { openDirectConversation } from "@/features/chats/conversations";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { useDisplayName, useUser } from "@/hooks/useUser";
import { describeFailure } from "@/locales/describeFailure";
import { useGroupAction } from "./useGroupAction";

interface MemberMenuProps {
  group: Conversation;
  userId: string;
  canManage: boolean;
  isOpen: boolean;
  onClose(): void;
}

/** What the user can do with another member. It stays mounted while its dialog and requests run. */
export function MemberMenu({ group, userId, canManage, isOpen, onClose }: MemberMenuProps) {
  const { t } = useTranslation("groups");
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const isVisible = useUser(userId) !== null;
  const name = useDisplayName(userId);
  const member = { conversationId: group.id, userId };
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const promoteMember = useGroupAction(promoteGroupMemberContract);
  const removeMember = useGroupAction(removeGroupMemberContract);
  const messageMember = useAction(
    async () => {
      const conversationId = await openDirectConversation(session, userId);
      navigation.dispatch(StackActions.push("Conversation", { conversationId }));
    },
    (reason) => showToast(describeFailure(reason)),
  );

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        actions={[
          isVisible && {
            icon: "profile",
            label: t("member.profile"),
            onPress: () => navigation.navigate("UserProfile", { userId }),
          },
          isVisible && { icon: "chats", label: t("member.message"), onPress: messageMember.run },
          {
            icon: "verified",
            label: t("safetyNumber.title"),
            onPress: () => navigation.navigate("SafetyNumber", member),
          },
          canManage &&
            isVisible &&
            !group.adminIds.includes(userId) && {
              icon: "admin",
              label: t("member.promote"),
              onPress: () => promoteMember.run(member),
            },
          canManage && {
            icon: "removeFriend",
            label: t("member.remove"),
            isDestructive: true,
            onPress: () => setIsConfirmingRemoval(true),
          },
        ]}
      >
        <UserRow userId={userId} />
      </ActionSheet>
      <ConfirmDialog
        isOpen={isConfirmingRemoval}
        title={t("member.removeTitle", { name })}
        message={t("member.removeMessage")}
        confirmLabel={t("member.removeConfirm")}
        onConfirm={() => removeMember.run(member)}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
