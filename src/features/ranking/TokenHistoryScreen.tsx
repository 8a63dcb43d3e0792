import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { MINUTE_MS } from "@domain/time";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { Screen, useBottomInset } from "@/components/ui/Screen";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useSession } from "@/hooks/contexts";
import { useNow } from "@/hooks/useNow";
import { formatDate, formatDay } from "@/locales/formatTime";
import type { ScreenProps } from "@/navigation/routes";
import { AwardRow } from "./AwardRow";
import { getTokenEventSource } from "./tokenEventSource";
import { TokenSummary } from "./TokenSummary";
import { usePagedItems } from "./usePagedItems";

export function TokenHistoryScreen({ navigation }: ScreenProps<"TokenHistory">) {
  const { t } = useTranslation("tokens");
  const now = useNow(MINUTE_MS);
  const paddingBottom = useBottomInset();
  const source = getTokenEventSource(useSession());
  const { items: events, failureReason, nextPage, reload } = usePagedItems(source);

  return (
    <Screen>
      <Header title={t("history.title")} />
      <OfflineNotice />
      <FlashList
        data={events}
        keyExtractor={(event) => event.id}
        renderItem={({ item: { reason, amount, createdAt } }) => (
          <AwardRow
            reason={reason}
            amount={amount}
            title={t(`awards.${reason}.event`)}
            caption={`${formatDay(createdAt, now)} · ${formatDate(createdAt, "time")}`}
          />
        )}
        ListHeaderComponent={
          <>
            <TokenSummary />
            <FailureNotice reason={failureReason} onRetry={reload} hasGutter />
          </>
        }
        ListEmptyComponent={
          events ? (
            <EmptyState icon="tokens" accent="lime" title={t("history.empty")}>
              <Button
                size="small"
                label={t("awards.post.action")}
                onPress={() => navigation.navigate("Composer")}
              />
            </EmptyState>
          ) : (
            <LoadingPlaceholder
              failureReason={failureReason}
              skeleton={<RowsSkeleton rowCount={3} />}
            />
          )
        }
        ListFooterComponent={
          nextPage.isPending ? (
            <RowsSkeleton rowCount={3} />
          ) : (
            <FailureNotice reason={nextPage.failureReason} onRetry={nextPage.run} hasGutter />
          )
        }
        contentContainerStyle={{ paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={nextPage.run}
        refreshing={false}
        onRefresh={reload}
      />
    </Screen>
  );
}
