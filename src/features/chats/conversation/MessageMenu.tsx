import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useToast } from "@/components/ui/Toast";
import { ReadBySheet } from "@/features/groups/ReadBySheet";
import { useSession } from "@/hooks/contexts";
import { describeFailure } from "@/locales/describeFailure";
import { getFailureReason } from "@/services/firebase/failureReason";
import type { DisplayedMessage } from "../displayedMessages";
import { deleteMessage } from "../sending/outbox";
import { MessageSheet } from "./MessageSheet";
import type { MessageRowData } from "./threadRows";

interface MessageMenuProps {
  /** The message whose menu is open, if any. */
  row: MessageRowData | undefined;
  onClose(): void;
}

/** A message's menu, and the dialog and sheet that follow from it. */
export function MessageMenu({ row, onClose }: MessageMenuProps) {
  const { t } = useTranslation(["chats", "common"]);
  const session = useSession();
  const showToast = useToast();
  const [deletionTarget, setDeletionTarget] = useState<DisplayedMessage | null>(null);
  const [readByTarget, setReadByTarget] = useState<DisplayedMessage | null>(null);
  const showFailure = (error: unknown) => showToast(describeFailure(getFailureReason(error)));

  return (
    <>
      {row && (
        <MessageSheet
          row={row}
          onClose={onClose}
          onDelete={setDeletionTarget}
          onShowReaders={setReadByTarget}
          onFailure={showFailure}
        />
      )}
      {deletionTarget && (
        <ConfirmDialog
          isOpen
          title={t("deletion.title")}
          message={t(deletionTarget.pending ? "deletion.unsent" : "deletion.message")}
          confirmLabel={t("common:actions.delete")}
          onConfirm={() => void deleteMessage(session, deletionTarget).catch(showFailure)}
          onClose={() => setDeletionTarget(null)}
        />
      )}
      <ReadBySheet message={readByTarget} onClose={() => setReadByTarget(null)} />
    </>
  );
}
