import { useTranslation } from "react-i18next";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { OfflineNotice } from "@/components/ui/Notice";
import { KeyboardScreen } from "@/components/ui/Screen";
import { useStopVoicePlaybackOnBlur } from "@/features/attachments/useVoicePlayback";
import type { ScreenProps } from "@/navigation/routes";
import { ConversationHeader } from "./conversation/ConversationHeader";
import { ThreadSkeleton } from "./conversation/ThreadSkeleton";
import { ThreadView } from "./conversation/ThreadView";
import { useConversation } from "./useConversation";

export function ConversationScreen({ route }: ScreenProps<"Conversation">) {
  const { t } = useTranslation("chats");
  const conversation = useConversation(route.params.conversationId);
  useStopVoicePlaybackOnBlur();

  if (conversation) {
    return (
      // A link or a notification can point this screen at another conversation.
      <KeyboardScreen key={conversation.id}>
        <ConversationHeader conversation={conversation} />
        <ThreadView conversation={conversation} />
      </KeyboardScreen>
    );
  }
  return (
    <KeyboardScreen>
      <Header />
      <OfflineNotice />
      {conversation === null ? (
        <EmptyState
          icon="notFound"
          accent="pink"
          title={t("notFound.title")}
          message={t("notFound.message")}
        />
      ) : (
        <LoadingPlaceholder failureReason={null} skeleton={<ThreadSkeleton />} />
      )}
    </KeyboardScreen>
  );
}
