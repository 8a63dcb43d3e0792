import { openSettings } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getMediaFailureTexts } from "@/components/media/mediaFailureTexts";
import { useMediaPicker } from "@/components/media/useMediaPicker";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { IconButton } from "@/components/ui/IconButton";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { describeFailure } from "@/locales/describeFailure";
import { discardStagedMedia, type StagedMedia } from "@/services/media/stagedMedia";
import type { AttachHandler } from "./attachmentTypes";
import { ExplanationSheet } from "./ExplanationSheet";

const MAX_SELECTION_COUNT = 10;

/** The + of an `InputBar`. Each picked photo or video becomes a message of its own. */
export function AttachmentButton({ onAttach }: { onAttach: AttachHandler }) {
  const { t } = useTranslation(["attachments", "common"]);
  const session = useSession();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<"sources" | "cameraDenied" | null>(null);

  async function attachInOrder(stagedItems: StagedMedia[]): Promise<void> {
    for (const [index, staged] of stagedItems.entries()) {
      try {
        await onAttach({ kind: staged.kind === "video" ? "video" : "photo", staged });
      } catch (error) {
        await Promise.all(
          stagedItems.slice(index).map((item) => discardStagedMedia(session, item)),
        );
        throw error;
      }
    }
  }

  const picker = useMediaPicker(attachInOrder, (reason) => {
    if (reason === "cameraDenied") setOpenSheet("cameraDenied");
    else showToast(describeFailure(reason, getMediaFailureTexts()));
  });

  return (
    <>
      <IconButton
        icon={picker.isPending ? "pending" : "add"}
        label={t("attach.open")}
        isDisabled={picker.isPending}
        onPress={() => setOpenSheet("sources")}
      />
      <ActionSheet
        isOpen={openSheet === "sources"}
        onClose={() => setOpenSheet((sheet) => (sheet === "sources" ? null : sheet))}
        actions={[
          {
            icon: "photos",
            label: t("attach.library"),
            onPress: () =>
              picker.run({ source: "library", maxCount: MAX_SELECTION_COUNT, allowsVideo: true }),
          },
          {
            icon: "camera",
            label: t("attach.camera"),
            onPress: () => picker.run({ source: "camera" }),
          },
          {
            icon: "video",
            label: t("attach.videoCamera"),
            onPress: () => picker.run({ source: "videoCamera" }),
          },
        ]}
      />
      <ExplanationSheet
        isOpen={openSheet === "cameraDenied"}
        onClose={() => setOpenSheet(null)}
        icon="camera"
        title={t("attach.cameraDenied")}
        message={describeFailure("cameraDenied", getMediaFailureTexts())}
        confirmLabel={t("common:actions.openSettings")}
        onConfirm={() => void openSettings()}
      />
    </>
  );
}
