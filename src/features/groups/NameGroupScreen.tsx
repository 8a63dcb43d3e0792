import { useState } from "react";
import { useTranslation } from "react-i18next";
import { createGroupContract } from "@domain/groups/callables";
import { UserRow } from "@/components/people/UserRow";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { Tag } from "@/components/ui/Tag";
import { useSession } from "@/hooks/contexts";
import type { ScreenProps } from "@/navigation/routes";
import { createId } from "@/services/crypto/createId";
import { GroupTitleForm } from "./GroupTitleForm";
import { useUnreachableUsers } from "./useUnreachableUsers";

const MAX_LISTED_COUNT = 12;

/** The second step of creating a group. */
export function NameGroupScreen({ navigation, route }: ScreenProps<"NameGroup">) {
  const { t } = useTranslation("groups");
  const session = useSession();
  const [requestId] = useState(createId);
  const { unreachableIds, omitUnreachable, recordRefusal } = useUnreachableUsers();
  const userIds = omitUnreachable(route.params.userIds);
  const unlistedCount = userIds.length - MAX_LISTED_COUNT;

  function openGroup({ conversationId }: { conversationId: string }): void {
    navigation.popToTop();
    navigation.navigate("Conversation", { conversationId });
  }

  return (
    <GroupTitleForm
      heading={t("create.title")}
      initialTitle=""
      submitLabel={t("create.submit")}
      isDisabled={userIds.length === 0}
      unreachableIds={unreachableIds}
      saveTitle={(title) =>
        session.call(createGroupContract, { requestId, title, userIds }).catch(recordRefusal)
      }
      onSaved={openGroup}
    >
      <ListGroup caption={t("memberCount", { count: userIds.length + 1 })}>
        <UserRow userId={session.userId} trailing={<Tag label={t("admin")} variant="lime" />} />
        {userIds.slice(0, MAX_LISTED_COUNT).map((userId) => (
          <UserRow key={userId} userId={userId} />
        ))}
        {unlistedCount > 0 && (
          <ListRow icon="friends" title={t("create.more", { count: unlistedCount })} />
        )}
      </ListGroup>
    </GroupTitleForm>
  );
}
