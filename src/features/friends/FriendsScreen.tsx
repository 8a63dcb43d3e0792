import { useTranslation } from "react-i18next";
import { ListCaption } from "@/components/people/PeopleSearchList";
import { RemoteList } from "@/components/RemoteList";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useSession } from "@/hooks/contexts";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import type { ScreenProps } from "@/navigation/routes";
import { getRemoteFriendships } from "@/services/relationships/friendships";
import { FriendRow } from "./FriendRow";
import { listFriendRows } from "./friendRows";

export function FriendsScreen({ navigation }: ScreenProps<"Friends">) {
  const { t } = useTranslation("people");
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();
  const openSearch = () => navigation.navigate("PeopleSearch");

  return (
    <Screen>
      <Header title={t("friends.title")}>
        <IconButton
          icon="addFriend"
          variant="lime"
          label={t("search.title")}
          onPress={openSearch}
        />
      </Header>
      <RemoteList
        source={getRemoteFriendships(session)}
        toRows={(friendships) => listFriendRows(friendships, session.userId, blockedUserIds)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) =>
          row.type === "user" ? (
            <FriendRow key={row.userId} userId={row.userId} />
          ) : (
            <ListCaption text={`${t(`friends.sections.${row.section}`)} · ${row.total}`} />
          )
        }
        emptyState={
          <EmptyState
            icon="friends"
            accent="lime"
            title={t("friends.empty.title")}
            message={t("friends.empty.message")}
          >
            <Button label={t("search.title")} icon="search" size="small" onPress={openSearch} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
