import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import type { RemoteValue } from "@/services/session/remoteValue";
import { LoadingPlaceholder } from "./LoadingPlaceholder";
import { FailureNotice, OfflineNotice } from "./ui/Notice";
import { useBottomInset } from "./ui/Screen";
import { RowsSkeleton } from "./ui/Skeleton";

interface RemoteListProps<Value, Row> extends Pick<
  FlashListProps<Row>,
  "renderItem" | "keyExtractor" | "getItemType" | "ListHeaderComponent" | "ListFooterComponent"
> {
  source: RemoteValue<Value>;
  toRows(value: Value): Row[];
  emptyState: ReactElement;
  skeleton?: ReactElement;
}

/** A list of a live value, with its loading, empty, failed and offline states and pull to refresh. */
export function RemoteList<Value, Row>({
  source,
  toRows,
  emptyState,
  skeleton = <RowsSkeleton />,
  ...listProps
}: RemoteListProps<Value, Row>) {
  const paddingBottom = useBottomInset();
  const { value, failureReason } = useRemoteValue(source);
  const rows = value === undefined ? undefined : toRows(value);
  return (
    <>
      <OfflineNotice />
      <FailureNotice reason={failureReason} onRetry={source.reload} hasGutter />
      {rows === undefined && (
        <LoadingPlaceholder failureReason={failureReason} skeleton={skeleton} />
      )}
      {rows?.length === 0 && (
        <ScrollView
          refreshControl={<RefreshControl refreshing={false} onRefresh={source.reload} />}
          contentContainerStyle={styles.empty}
        >
          {emptyState}
        </ScrollView>
      )}
      {rows !== undefined && rows.length > 0 && (
        <FlashList
          {...listProps}
          data={rows}
          refreshing={false}
          onRefresh={source.reload}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
