import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { spacing } from "@/styles/metrics";
import { ChatList } from "./list/ChatList";
import { CHAT_FILTERS, matchesFilter, type ChatFilter } from "./list/chatRows";
import { ChatsEmptyState } from "./list/ChatsEmptyState";
import { useChatListStatus } from "./list/useChatListStatus";
import { useChatRows } from "./list/useChatRows";
import { useChatSearch } from "./list/useChatSearch";

export function ChatsScreen() {
  const { t } = useTranslation(["chats", "common"]);
  const navigation = useNavigation();
  const [filter, setFilter] = useState<ChatFilter>("all");
  const [searchText, setSearchText] = useState("");
  const { isSyncing, isRefreshing, failureReason, refreshChats } = useChatListStatus();
  const allRows = useChatRows();
  const filteredRows = (allRows ?? []).filter((row) => matchesFilter(row, filter));
  const rows = useChatSearch(filteredRows, searchText);

  function renderEmptyState() {
    const isLoading = !allRows || (allRows.length === 0 && isSyncing && !isRefreshing);
    if (isLoading || failureReason) {
      return <LoadingPlaceholder failureReason={failureReason} skeleton={<RowsSkeleton />} />;
    }
    return <ChatsEmptyState cause={searchText.trim() ? "search" : filter} />;
  }

  return (
    <Screen>
      <Header leading="none" title={t("common:tabs.Chats")}>
        <IconButton
          icon="newGroup"
          label={t("newGroup")}
          onPress={() => navigation.navigate("NewGroup")}
        />
        <IconButton
          icon="edit"
          variant="pink"
          label={t("newChat")}
          onPress={() => navigation.navigate("NewChat")}
        />
      </Header>
      <OfflineNotice />
      <FailureNotice hasGutter reason={failureReason} onRetry={refreshChats} />
      <SearchField label={t("list.search")} value={searchText} onChangeText={setSearchText} />
      <View style={styles.filters}>
        <ChipRow>
          {CHAT_FILTERS.map((name) => (
            <Chip
              key={name}
              label={t(`filters.${name}`)}
              isSelected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </ChipRow>
      </View>
      <ChatList
        rows={rows}
        emptyState={renderEmptyState()}
        isRefreshing={isRefreshing}
        onRefresh={refreshChats}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingBottom: spacing.sm } });
