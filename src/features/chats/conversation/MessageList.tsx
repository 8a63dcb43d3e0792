import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type NativeScrollEvent } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { spacing } from "@/styles/metrics";
import { DayDivider, UnreadDivider } from "./Dividers";
import { MessageRow } from "./MessageRow";
import { SystemRow } from "./SystemRow";
import { useThreadActions } from "./threadContext";
import type { ThreadRow } from "./threadRows";
import { useMarkRead } from "./useMarkRead";

/** The list follows new messages while it is within this many points of its end. */
const END_DISTANCE = 160;
/** With more rows than this after the unread divider, the list opens at the divider. */
const MAX_VISIBLE_UNREAD_COUNT = 8;
const CHAT_SCROLLING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.25 };

function renderRow({ item }: { item: ThreadRow }) {
  switch (item.type) {
    case "day":
      return <DayDivider time={item.time} />;
    case "unread":
      return <UnreadDivider count={item.count} />;
    case "system":
      return <SystemRow message={item.message} />;
    case "message":
      return <MessageRow {...item.data} />;
  }
}

function getRowType(row: ThreadRow): string {
  return row.type === "message" ? row.data.message.content.kind : row.type;
}

function findInitialIndex(rows: ThreadRow[]): number | undefined {
  const index = rows.findIndex((row) => row.type === "unread");
  return index >= 0 && rows.length - index > MAX_VISIBLE_UNREAD_COUNT ? index : undefined;
}

interface MessageListProps {
  listRef: RefObject<FlashListRef<ThreadRow> | null>;
  rows: ThreadRow[];
  header: ReactElement;
  onStartReached(): void;
}

export function MessageList({ listRef, rows, header, onStartReached }: MessageListProps) {
  const { t } = useTranslation("chats");
  const { conversation } = useThreadActions();
  const [initialIndex] = useState(() => findInitialIndex(rows));
  const [isAtEnd, setIsAtEnd] = useState(initialIndex === undefined);
  const isExactlyAtEnd = useRef(isAtEnd);
  const unreadCount = useMarkRead(conversation.id, isAtEnd);

  const lastRow = rows.at(-1);
  const sendingKey =
    lastRow?.type === "message" && lastRow.data.status === "sending" && lastRow.key;
  useEffect(() => {
    if (sendingKey) listRef.current?.scrollToEnd();
  }, [listRef, sendingKey]);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isExactlyAtEnd.current = distance < 1;
    setIsAtEnd(distance < END_DISTANCE);
  }

  // FlashList misses some growth of a row, such as a transcript that arrives. `isAtEnd` would not
  // do here: rows that are measured while the user starts to scroll up would pull the list back.
  function handleContentResize() {
    if (isExactlyAtEnd.current)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  // The keyboard and a growing input shrink the list, which must not cover its latest message.
  function handleResize() {
    if (isAtEnd) listRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View onLayout={handleResize} style={styles.list}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={getRowType}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={CHAT_SCROLLING}
        ListHeaderComponent={header}
        // Unread rows that all fit on the screen cause no scroll event.
        onEndReached={() => setIsAtEnd(true)}
        onEndReachedThreshold={0.05}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        onContentSizeChange={handleContentResize}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="scrollDown"
            variant="inverse"
            label={t("thread.jumpToLatest")}
            unreadCount={unreadCount}
            onPress={() => listRef.current?.scrollToEnd()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: spacing.sm },
  jumpButton: { position: "absolute", right: spacing.md, bottom: spacing.sm },
});
