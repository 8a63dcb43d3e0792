import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Conversation } from "@domain/chats/conversation";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { OfflineNotice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useConversation } from "@/features/chats/useConversation";
import { useSession } from "@/hooks/contexts";

interface MemberScreenProps {
  title: string;
  conversationId: string;
  children(conversation: Conversation): ReactNode;
}

/** A screen about a conversation, with its loading state and the state for a user who is not in it. */
export function MemberScreen({ title, conversationId, children }: MemberScreenProps) {
  const { t } = useTranslation("groups");
  const { userId } = useSession();
  const conversation = useConversation(conversationId);

  function renderContent(): ReactNode {
    if (conversation === undefined) {
      return <LoadingPlaceholder failureReason={null} skeleton={<RowsSkeleton />} />;
    }
    if (conversation?.memberIds.includes(userId)) return children(conversation);
    return (
      <EmptyState
        icon="locked"
        accent="pink"
        title={t("notMember.title")}
        message={t("notMember.message")}
      />
    );
  }

  return (
    <Screen>
      <Header title={title} />
      <OfflineNotice />
      {renderContent()}
    </Screen>
  );
}
