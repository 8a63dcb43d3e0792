import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useBlockedUserIds, useFriendIds } from "@/hooks/useRelationships";
import { spacing } from "@/styles/metrics";
import { EmptyState } from "../ui/EmptyState";
import { FailureNotice, OfflineNotice } from "../ui/Notice";
import { useBottomInset } from "../ui/Screen";
import { SearchField } from "../ui/SearchField";
import { SelectionMark } from "../ui/SelectionMark";
import { RowsSkeleton } from "../ui/Skeleton";
import { Text } from "../ui/Text";
import { usePeopleSearch } from "./usePeopleSearch";
import { UserRow } from "./UserRow";

interface PeopleSearchListProps {
  onPressUser(userId: string): void;
  /** Makes the list a multi-select: each row shows whether it is in this array. */
  selectedIds?: readonly string[];
  /** Left out of the list, such as a group's present members. */
  excludedIds?: readonly string[];
  autoFocus?: boolean;
  /** Rendered between the search field and the list. */
  children?: ReactNode;
}

/** A search field over the user's classmates. It lists their friends until they type. */
export function PeopleSearchList({
  onPressUser,
  selectedIds,
  excludedIds,
  autoFocus,
  children,
}: PeopleSearchListProps) {
  const { t } = useTranslation("people");
  const paddingBottom = useBottomInset();
  const friendIds = useFriendIds();
  const blockedUserIds = useBlockedUserIds();
  const [input, setInput] = useState("");
  const text = input.trim();
  const search = usePeopleSearch(text);
  const userIds = (text === "" ? [...friendIds] : (search.outcome?.userIds ?? [])).filter(
    (userId) => !blockedUserIds.has(userId) && !excludedIds?.includes(userId),
  );

  return (
    <View style={styles.container}>
      <SearchField
        label={t("search.label")}
        value={input}
        onChangeText={setInput}
        autoFocus={autoFocus}
      />
      <OfflineNotice />
      {children}
      <FlashList
        data={userIds}
        extraData={selectedIds}
        keyExtractor={(userId) => userId}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          text === "" && userIds.length > 0 ? <ListCaption text={t("search.friends")} /> : null
        }
        ListEmptyComponent={<SearchPlaceholder text={text} {...search} />}
        renderItem={({ item: userId }) => {
          const isSelected = selectedIds?.includes(userId);
          return (
            <UserRow
              userId={userId}
              isSelected={isSelected}
              trailing={selectedIds && <SelectionMark isSelected={isSelected} />}
              onPress={() => onPressUser(userId)}
            />
          );
        }}
      />
    </View>
  );
}

export function ListCaption({ text }: { text: string }) {
  return (
    <Text role="heading" variant="captionStrong" tone="onSurfaceCaption" style={styles.caption}>
      {text}
    </Text>
  );
}

type SearchPlaceholderProps = { text: string } & ReturnType<typeof usePeopleSearch>;

function SearchPlaceholder({ text, outcome, retry }: SearchPlaceholderProps) {
  const { t } = useTranslation("people");
  const isOnline = useIsOnline();
  if (outcome?.failureReason) {
    return <FailureNotice reason={outcome.failureReason} onRetry={retry} hasGutter />;
  }
  if (text !== "" && !outcome && isOnline) return <RowsSkeleton rowCount={4} />;
  const state = text === "" ? "prompt" : outcome ? "noMatch" : "offline";
  return (
    <EmptyState
      icon={state === "offline" ? "offline" : "search"}
      accent="lime"
      title={t(`search.${state}.title`)}
      message={t(`search.${state}.message`)}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  caption: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
