import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { ALL_TIME_PERIOD } from "@domain/tokens/ranking";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FailureNotice } from "@/components/ui/Notice";
import { RowsSkeleton, Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii } from "@/styles/metrics";
import { OwnPositionBar } from "./OwnPositionBar";
import { Podium, PODIUM_HEIGHT, PODIUM_SIZE } from "./Podium";
import { ScoreRow } from "./ScoreRow";
import { useRanking } from "./useRanking";

/** Give it `period` as its key. */
export function RankingList({ period }: { period: string }) {
  const { t } = useTranslation("tokens");
  const navigation = useNavigation();
  const { scores, ownPosition, failureReason, nextPage, reload } = useRanking(period);

  return (
    <>
      <FailureNotice reason={failureReason} onRetry={reload} hasGutter />
      {scores === undefined && (
        <LoadingPlaceholder failureReason={failureReason} skeleton={<RankingSkeleton />} />
      )}
      {scores?.length === 0 && (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            icon="ranking"
            accent="violet"
            title={t(period === ALL_TIME_PERIOD ? "ranking.emptyAllTime" : "ranking.emptyWeek")}
            message={t("ranking.emptyMessage")}
          >
            <Button
              size="small"
              label={t("history.howToEarn")}
              onPress={() => navigation.navigate("TokenHistory")}
            />
          </EmptyState>
        </ScrollView>
      )}
      {scores && scores.length > 0 && (
        <>
          <FlashList
            data={scores.slice(PODIUM_SIZE)}
            keyExtractor={(score) => score.id}
            renderItem={({ item, index }) => (
              <ScoreRow score={item} rank={PODIUM_SIZE + index + 1} />
            )}
            ListHeaderComponent={<Podium scores={scores} />}
            ListFooterComponent={
              nextPage.isPending ? (
                <RowsSkeleton rowCount={2} />
              ) : (
                <FailureNotice reason={nextPage.failureReason} onRetry={nextPage.run} hasGutter />
              )
            }
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={nextPage.run}
            refreshing={false}
            onRefresh={reload}
          />
          {ownPosition !== undefined && <OwnPositionBar position={ownPosition} />}
        </>
      )}
    </>
  );
}

function RankingSkeleton() {
  return (
    <>
      <Skeleton>
        <SkeletonBlock height={PODIUM_HEIGHT} radius={radii.media} />
      </Skeleton>
      <RowsSkeleton rowCount={5} />
    </>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
