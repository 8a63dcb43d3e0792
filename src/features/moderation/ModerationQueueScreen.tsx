import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { groupByTarget } from "@domain/moderation/evidence";
import { MINUTE_MS } from "@domain/time";
import { RemoteList } from "@/components/RemoteList";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useSession } from "@/hooks/contexts";
import { useAccount, useIsSuspended } from "@/hooks/useAccount";
import { useNow } from "@/hooks/useNow";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { spacing } from "@/styles/metrics";
import { DecisionHistory } from "./DecisionHistory";
import { getRemoteEvidence, MAX_QUEUE_LENGTH } from "./moderationQueries";
import { QueueSkeleton } from "./QueueSkeleton";
import { ReportCard } from "./ReportCard";

const VIEWS = ["open", "history"] as const;

export function ModerationQueueScreen() {
  const { t } = useTranslation("moderation");
  const account = useAccount();
  const isSuspended = useIsSuspended();
  const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>("open");
  const isAllowed = account?.role === "moderator" && !isSuspended;

  return (
    <Screen>
      <Header title={t("queue.title")} />
      {!account && <QueueSkeleton />}
      {account && !isAllowed && (
        <EmptyState
          icon="locked"
          accent="yellow"
          title={t("queue.forbidden.title")}
          message={t("queue.forbidden.message")}
        />
      )}
      {isAllowed && (
        <>
          <View style={styles.views}>
            <ChipRow>
              {VIEWS.map((view) => (
                <Chip
                  key={view}
                  label={t(`queue.${view}`)}
                  isSelected={view === selectedView}
                  onPress={() => setSelectedView(view)}
                />
              ))}
            </ChipRow>
          </View>
          {selectedView === "open" ? <OpenReports /> : <DecisionHistory />}
        </>
      )}
    </Screen>
  );
}

function OpenReports() {
  const { t } = useTranslation("moderation");
  const remoteEvidence = getRemoteEvidence(useSession());
  const isPartial = useRemoteValue(remoteEvidence).value?.length === MAX_QUEUE_LENGTH;
  const now = useNow(MINUTE_MS);
  return (
    <RemoteList
      source={remoteEvidence}
      toRows={groupByTarget}
      keyExtractor={([report]) => report.targetKey}
      renderItem={({ item: reports }) => <ReportCard reports={reports} now={now} />}
      ListFooterComponent={
        isPartial ? (
          <Notice message={t("queue.partial", { limit: MAX_QUEUE_LENGTH })} hasGutter />
        ) : null
      }
      skeleton={<QueueSkeleton />}
      emptyState={
        <EmptyState
          icon="verified"
          accent="lime"
          title={t("queue.empty.title")}
          message={t("queue.empty.message")}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ views: { paddingBottom: spacing.sm } });
