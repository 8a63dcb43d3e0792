import { useFocusEffect } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Header } from "@/components/ui/Header";
import { FailureNotice, Notice, OfflineNotice } from "@/components/ui/Notice";
import { KeyboardScreen, useTabBarInset } from "@/components/ui/Screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Tag } from "@/components/ui/Tag";
import { useIsOnline } from "@/hooks/useIsOnline";
import { radii, spacing } from "@/styles/metrics";
import { ClearHistoryButton } from "./ClearHistoryButton";
import type { Exchange } from "./exchanges";
import { ExchangeView } from "./ExchangeView";
import { QuestionBar } from "./QuestionBar";
import { SuggestedQuestions } from "./SuggestedQuestions";
import { useAssistant, useRemainingQuestionCount } from "./useAssistant";

const FOLLOW_ANSWER = { autoscrollToBottomThreshold: 0.5, startRenderingFromBottom: true };

export function AssistantScreen() {
  const { t } = useTranslation(["assistant", "common"]);
  const assistant = useAssistant();
  const { exchanges, isStreaming, prepareQuestion } = assistant;
  const remainingCount = useRemainingQuestionCount();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const bottomInset = useTabBarInset() - spacing.sm;
  const isDisabled = !isOnline || remainingCount === 0;
  const canAskSuggestion = !isDisabled && !assistant.isLoading && exchanges.length === 0;

  useFocusEffect(
    useCallback(() => {
      if (canAskSuggestion) void prepareQuestion();
    }, [canAskSuggestion, prepareQuestion]),
  );

  function askQuestion(question: string, exchangeId?: string) {
    void assistant.askQuestion(question, exchangeId);
    listRef.current?.scrollToEnd();
  }

  function renderExchange({ item }: { item: Exchange }) {
    const canRetry = !isDisabled && item === exchanges.at(-1);
    return (
      <ExchangeView
        exchange={item}
        onRetry={canRetry ? () => askQuestion(item.question, item.id) : undefined}
      />
    );
  }

  function renderContent() {
    if (assistant.isLoading && isOnline) return <ExchangeSkeleton />;
    if (exchanges.length === 0)
      return <SuggestedQuestions isDisabled={isDisabled} onAsk={askQuestion} />;
    return (
      <FlashList
        ref={listRef}
        data={exchanges}
        keyExtractor={(exchange) => exchange.id}
        renderItem={renderExchange}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FOLLOW_ANSWER}
      />
    );
  }

  return (
    <KeyboardScreen bottomInset={bottomInset}>
      <Header leading="none" title={t("common:tabs.Assistant")}>
        {remainingCount !== undefined && (
          <Tag variant="blue" label={t("remaining", { count: remainingCount })} />
        )}
      </Header>
      <OfflineNotice />
      <FailureNotice
        hasGutter
        reason={assistant.historyFailureReason}
        onRetry={assistant.history.reload}
      />
      <View style={styles.content}>{renderContent()}</View>
      {remainingCount === 0 && !isStreaming && (
        // The notice shortens the list, which would hide the end of the last answer.
        <View onLayout={() => listRef.current?.scrollToEnd()}>
          <Notice hasGutter icon="pending" message={t("quotaExhausted")} />
        </View>
      )}
      <QuestionBar
        leading={
          exchanges.length > 0 && (
            <ClearHistoryButton
              isDisabled={!isOnline || isStreaming}
              clearHistory={assistant.clearHistory}
            />
          )
        }
        isDisabled={isDisabled}
        isStreaming={isStreaming}
        onType={() => void prepareQuestion()}
        onAsk={askQuestion}
        onStop={assistant.stopAnswer}
      />
    </KeyboardScreen>
  );
}

function ExchangeSkeleton() {
  return (
    <Skeleton>
      <View style={styles.skeletonQuestion}>
        <SkeletonBlock width="60%" height={46} radius={radii.row} />
      </View>
      <SkeletonBlock height={14} />
      <SkeletonBlock height={14} />
      <SkeletonBlock width="70%" height={14} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  skeletonQuestion: { alignItems: "flex-end" },
});
