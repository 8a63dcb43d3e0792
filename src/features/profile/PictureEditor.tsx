import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { MediaFailureNotice } from "@/components/media/MediaFailureNotice";
import { MediaImage } from "@/components/media/MediaImage";
import { StagedMediaPreview } from "@/components/media/StagedMediaPreview";
import { useMediaPicker } from "@/components/media/useMediaPicker";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { IconDisc } from "@/components/ui/ListRow";
import { Touchable } from "@/components/ui/Touchable";
import type { AccentName } from "@/styles/colors";
import { spacing } from "@/styles/metrics";
import type { PictureDraft } from "./usePictureDraft";

interface PictureEditorProps {
  kind: "avatar" | "cover";
  draft: PictureDraft;
  /** Fills the frame while there is no picture, behind `children`. */
  accent: AccentName;
  frameStyle: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A picture that opens a sheet to choose, take or remove it. */
export function PictureEditor({ kind, draft, accent, frameStyle, children }: PictureEditorProps) {
  const { t } = useTranslation("people");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const picker = useMediaPicker(([staged]) => staged && draft.replace(staged));
  const hasPicture = draft.staged !== null || draft.reference !== null;
  const label = t(`picture.${kind}.${hasPicture ? "change" : "add"}`);

  return (
    <View style={styles.editor}>
      {kind === "cover" && <MediaFailureNotice reason={picker.failureReason} />}
      <Touchable
        aria-label={label}
        aria-busy={picker.isPending}
        onPress={() => setIsSheetOpen(true)}
        style={kind === "avatar" && styles.centered}
      >
        <ColorBlock accent={accent} style={[styles.frame, frameStyle]}>
          {!hasPicture && children}
          {draft.staged && (
            <StagedMediaPreview staged={draft.staged} style={StyleSheet.absoluteFill} />
          )}
          {draft.reference && (
            <MediaImage reference={draft.reference} style={StyleSheet.absoluteFill} />
          )}
        </ColorBlock>
        <View style={styles[kind]}>
          <IconDisc icon={picker.isPending ? "pending" : "camera"} variant="inverse" />
        </View>
      </Touchable>
      {kind === "avatar" && <MediaFailureNotice reason={picker.failureReason} />}
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        actions={[
          {
            label: t("picture.library"),
            icon: "photo",
            onPress: () => picker.run({ source: "library", maxCount: 1, allowsVideo: false }),
          },
          {
            label: t("picture.camera"),
            icon: "camera",
            onPress: () => picker.run({ source: "camera" }),
          },
          hasPicture && {
            label: t("picture.remove"),
            icon: "delete",
            isDestructive: true,
            onPress: () => draft.replace(null),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm, pointerEvents: "box-none" },
  centered: { alignSelf: "center" },
  frame: { alignItems: "center", justifyContent: "center" },
  avatar: { position: "absolute", right: -spacing.xs, bottom: -spacing.xs },
  cover: { position: "absolute", right: spacing.md, top: spacing.md },
});
