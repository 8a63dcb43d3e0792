import { useTranslation } from "react-i18next";
import { RemoteList } from "@/components/RemoteList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useSession } from "@/hooks/contexts";
import { getRemoteBlocks } from "@/services/relationships/blocks";
import { UnblockButton } from "./UnblockButton";

export function BlockedUsersScreen() {
  const { t } = useTranslation("people");
  return (
    <Screen>
      <Header title={t("blocks.title")} />
      <RemoteList
        source={getRemoteBlocks(useSession())}
        toRows={(blocks) => [...blocks].sort((first, second) => second.createdAt - first.createdAt)}
        keyExtractor={(block) => block.id}
        ListHeaderComponent={<Notice message={t("blocks.explanation")} hasGutter />}
        renderItem={({ item: block }) => (
          <ListRow
            icon="block"
            title={block.blockedName}
            caption={`@${block.blockedHandle}`}
            trailing={<UnblockButton key={block.id} block={block} />}
          />
        )}
        emptyState={
          <EmptyState
            icon="block"
            accent="blue"
            title={t("blocks.empty.title")}
            message={t("blocks.empty.message")}
          />
        }
      />
    </Screen>
  );
}
