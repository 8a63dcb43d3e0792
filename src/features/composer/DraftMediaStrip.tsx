import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { StagedMediaPreview } from "@/components/media/StagedMediaPreview";
import { IconButton } from "@/components/ui/IconButton";
import { useSession } from "@/hooks/contexts";
import type { StagedMedia } from "@/services/media/stagedMedia";
import { radii, spacing } from "@/styles/metrics";
import { removeDraftMedia } from "./draft";

export function DraftMediaStrip({ media }: { media: StagedMedia[] }) {
  const { t } = useTranslation("feed");
  const session = useSession();
  // On a small phone, full-size previews and the keyboard would leave the text no room.
  const isCompact = useKeyboardState(({ isVisible }) => isVisible);
  if (media.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {media.map((staged, index) => (
        <View key={staged.id}>
          <StagedMediaPreview
            staged={staged}
            style={[styles.preview, isCompact && styles.compactPreview]}
          />
          <View style={styles.removeButton}>
            <IconButton
              icon="close"
              variant="media"
              label={
                staged.kind === "video"
                  ? t("composer.removeVideo")
                  : t("composer.removePhoto", { position: index + 1 })
              }
              onPress={() => void removeDraftMedia(session, staged)}
            />
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  preview: { width: 116, height: 132, borderRadius: radii.row },
  compactPreview: { height: 72 },
  removeButton: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
