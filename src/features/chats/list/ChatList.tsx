import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MINUTE_MS } from "@domain/time";
import { useTabBarInset } from "@/components/ui/Screen";
import { useNow } from "@/hooks/useNow";
import { EncryptionNote } from "../EncryptionNote";
import { ChatRow } from "./ChatRow";
import { ChatRowMenu } from "./ChatRowMenu";
import type { ChatRowData } from "./chatRows";

// A chat that moves to the top must not drag the scroll position with it.
const FREE_SCROLL_POSITION = { disabled: true };

interface ChatListProps {
  rows: ChatRowData[];
  emptyState: ReactElement;
  isRefreshing: boolean;
  onRefresh(): void;
}

export function ChatList({ rows, emptyState, isRefreshing, onRefresh }: ChatListProps) {
  const { t } = useTranslation("chats");
  const now = useNow(MINUTE_MS);
  const paddingBottom = useTabBarInset();
  const listRef = useRef<FlashListRef<ChatRowData>>(null);
  const [menuId, setMenuId] = useState<string | null>(null);
  const menuRow = rows.find(({ conversation }) => conversation.id === menuId);
  useScrollToTop(listRef);

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ conversation }) => conversation.id}
        renderItem={({ item }) => <ChatRow {...item} now={now} onOpenMenu={setMenuId} />}
        ListEmptyComponent={emptyState}
        ListFooterComponent={rows.length > 0 ? <EncryptionNote text={t("list.encrypted")} /> : null}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        maintainVisibleContentPosition={FREE_SCROLL_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      />
      {menuRow && <ChatRowMenu row={menuRow} onClose={() => setMenuId(null)} />}
    </>
  );
}
