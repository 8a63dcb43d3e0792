import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Notice } from "@/components/ui/Notice";
import { useSession } from "@/hooks/contexts";
import { discardDraft, isDraftEmpty, type Draft } from "./draft";

/** Offers to start over, until the draft that the Composer opened with is changed. */
export function RestoredDraftNotice({ draft }: { draft: Draft }) {
  const { t } = useTranslation(["feed", "common"]);
  const session = useSession();
  const [openedDraft] = useState(draft);
  const [isConfirming, setIsConfirming] = useState(false);
  const isUnchanged = draft.text === openedDraft.text && draft.media === openedDraft.media;
  if (isDraftEmpty(draft) || !isUnchanged) return null;

  return (
    <>
      <Notice
        icon="edit"
        message={t("draft.restored")}
        action={{ label: t("draft.startOver"), onPress: () => setIsConfirming(true) }}
        hasGutter
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("draft.discardTitle")}
        message={t("draft.discardMessage")}
        confirmLabel={t("common:discard.confirm")}
        onConfirm={() => void discardDraft(session)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
