import { useState } from "react";
import { useTranslation } from "react-i18next";
import { addGroupMembersContract } from "@domain/groups/callables";
import { Button } from "@/components/ui/Button";
import { useConversation } from "@/features/chats/useConversation";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/navigation/routes";
import { GroupFailureNotice } from "./GroupFailureNotice";
import { MemberPicker } from "./MemberPicker";
import { useUnreachableUsers } from "./useUnreachableUsers";

export function AddGroupMembersScreen({ navigation, route }: ScreenProps<"AddGroupMembers">) {
  const { conversationId } = route.params;
  const { t } = useTranslation("groups");
  const session = useSession();
  const isOnline = useIsOnline();
  const group = useConversation(conversationId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { unreachableIds, omitUnreachable, recordRefusal } = useUnreachableUsers();
  const userIds = omitUnreachable(selectedIds);
  const count = userIds.length;

  const addMembers = useAction(async () => {
    await session.call(addGroupMembersContract, { conversationId, userIds }).catch(recordRefusal);
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <MemberPicker
      title={t("add.title")}
      memberIds={group?.memberIds ?? []}
      excludedIds={unreachableIds}
      selectedIds={userIds}
      onChange={setSelectedIds}
    >
      <GroupFailureNotice reason={addMembers.failureReason} unreachableIds={unreachableIds} />
      <Button
        label={count === 0 ? t("picker.choose") : t("add.submit", { count })}
        isDisabled={count === 0 || !isOnline}
        isLoading={addMembers.isPending}
        onPress={addMembers.run}
      />
    </MemberPicker>
  );
}
