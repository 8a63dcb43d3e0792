import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EMPTY_WATERMARKS, getMessageStatus } from "@domain/chats/receipt";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { ListCaption } from "@/components/people/PeopleSearchList";
import { UserRow } from "@/components/people/UserRow";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import type { ChatMessage } from "@/features/chats/chatMessage";
import { getRemoteReceipts } from "@/features/chats/receipts";
import { useSession } from "@/hooks/contexts";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { useRecipientIds } from "./useRecipientIds";

const STATUSES = ["read", "delivered", "sent"] as const;
/** A sheet's rows are all mounted, so long sections grow on request. */
const PAGE_SIZE = 20;

type SentMessage = Pick<ChatMessage, "id" | "conversationId" | "sentAt">;

/** Who has read, and who has received, one of the user's messages. Closed while `message` is null. */
export function ReadBySheet({
  message,
  onClose,
}: {
  message: SentMessage | null;
  onClose(): void;
}) {
  const { t } = useTranslation("groups");
  return (
    <Sheet isOpen={message !== null} onClose={onClose} title={t("readBy.title")}>
      <OfflineNotice />
      {message && <Recipients message={message} />}
    </Sheet>
  );
}

function Recipients({ message }: { message: SentMessage }) {
  const remoteReceipts = getRemoteReceipts(useSession(), message.conversationId);
  const { value: receipts, failureReason } = useRemoteValue(remoteReceipts);
  const recipientIds = useRecipientIds(message);
  if (failureReason) {
    return <FailureNotice reason={failureReason} onRetry={remoteReceipts.reload} hasGutter />;
  }
  if (!receipts || !recipientIds) {
    return <LoadingPlaceholder failureReason={null} skeleton={<RowsSkeleton rowCount={3} />} />;
  }

  const receiptsByUser = new Map(receipts.map((receipt) => [receipt.userId, receipt]));
  const getStatus = (userId: string) =>
    getMessageStatus(message.sentAt, receiptsByUser.get(userId) ?? EMPTY_WATERMARKS);
  return STATUSES.map((status) => (
    <StatusSection
      key={status}
      status={status}
      userIds={recipientIds.filter((userId) => getStatus(userId) === status)}
    />
  ));
}

function StatusSection(props: { status: (typeof STATUSES)[number]; userIds: string[] }) {
  const { status, userIds } = props;
  const { t } = useTranslation("groups");
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (userIds.length === 0 && status !== "read") return null;
  const mark = (
    <Icon
      name={status === "sent" ? "sent" : "delivered"}
      tone={status === "read" ? "link" : "onSurfaceCaption"}
    />
  );

  return (
    <>
      <ListCaption text={t(`readBy.${status}`, { total: userIds.length })} />
      {userIds.slice(0, visibleCount).map((userId) => (
        <UserRow key={userId} userId={userId} trailing={mark} />
      ))}
      {userIds.length > visibleCount && (
        <ListRow
          icon="expand"
          title={t("readBy.showMore")}
          trailing={null}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
