import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Preview } from "@domain/moderation/evidence";
import { MediaImage } from "@/components/media/MediaImage";
import { VideoBadge } from "@/components/media/VideoBadge";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { ReportedVoiceNote } from "./ReportedVoiceNote";

/** The reported text and media as they were at the time. Links stay plain text. */
export function EvidencePreview({ preview: { text, media } }: { preview: Preview }) {
  const { t } = useTranslation("moderation");
  const styles = useStyles();
  const navigation = useNavigation();
  if (text === "" && media.length === 0) return null;
  const voiceNote = media.find(({ kind }) => kind === "voice");
  const references = media.filter(({ kind }) => kind !== "voice");

  return (
    <View style={styles.preview}>
      {text !== "" && <Text selectable>{text}</Text>}
      {voiceNote && <ReportedVoiceNote reference={voiceNote} />}
      {references.length > 0 && (
        <View style={styles.thumbnails}>
          {references.map((reference, index) => (
            <Touchable
              key={index}
              aria-label={t("queue.viewMedia", { number: index + 1 })}
              onPress={() =>
                navigation.navigate("MediaViewer", { references, initialIndex: index })
              }
              style={styles.thumbnail}
            >
              <MediaImage
                reference={reference}
                rendition="thumbnail"
                style={StyleSheet.absoluteFill}
              />
              {reference.durationSec !== null && <VideoBadge durationSec={reference.durationSec} />}
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.background,
  },
  thumbnails: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  thumbnail: { width: 96, height: 96, borderRadius: radii.field, overflow: "hidden" },
}));
