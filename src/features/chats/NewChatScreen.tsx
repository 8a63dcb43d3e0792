import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";
import { PeopleSearchList } from "@/components/people/PeopleSearchList";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { Header } from "@/components/ui/Header";
import { ListRow } from "@/components/ui/ListRow";
import { FailureNotice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import type { ScreenProps } from "@/navigation/routes";
import { openDirectConversation } from "./conversations";

export function NewChatScreen({ navigation }: ScreenProps<"NewChat">) {
  const { t } = useTranslation(["chats", "common"]);
  const session = useSession();
  const openChat = useAction(async (userId: string) => {
    const conversationId = await openDirectConversation(session, userId);
    if (navigation.isFocused()) navigation.replace("Conversation", { conversationId });
  });

  return (
    <Screen>
      <Header title={t("newChat")}>
        {openChat.isPending && <ActivityIndicator aria-label={t("common:loading")} />}
      </Header>
      <SuspensionNotice />
      <FailureNotice hasGutter reason={openChat.failureReason} />
      <PeopleSearchList onPressUser={openChat.run}>
        <ListRow
          icon="newGroup"
          iconVariant="pink"
          title={t("newGroup")}
          onPress={() => navigation.replace("NewGroup")}
        />
      </PeopleSearchList>
    </Screen>
  );
}
