import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getAspectRatio } from "@domain/media/mediaReference";
import { MediaImage } from "@/components/media/MediaImage";
import { StagedMediaPreview } from "@/components/media/StagedMediaPreview";
import { VideoBadge } from "@/components/media/VideoBadge";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { getSourceMedia, type AttachmentSource } from "./attachmentTypes";
import { UploadProgress } from "./UploadProgress";

const MAX_WIDTH = 240;
const MAX_WINDOW_FRACTION = 0.64;
const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 1.8;

interface VisualAttachmentProps {
  source: AttachmentSource;
  progress: number | null;
  onLongPress(): void;
}

/** A photo, or a video's poster frame. Once it is uploaded, it opens the full-screen viewer. */
export function VisualAttachment({ source, progress, onLongPress }: VisualAttachmentProps) {
  const { t } = useTranslation("attachments");
  const styles = useStyles();
  const navigation = useNavigation();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width * MAX_WINDOW_FRACTION);
  const aspectRatio = getAspectRatio(getSourceMedia(source), MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const frameStyle = [styles.frame, { width, aspectRatio }];
  const isVideo = getSourceMedia(source).kind === "video";

  if ("staged" in source) {
    return (
      <View style={frameStyle}>
        <StagedMediaPreview
          staged={source.staged}
          accessibilityLabel={t(isVideo ? "visual.video" : "visual.photo")}
          style={StyleSheet.absoluteFill}
        />
        {progress !== null && (
          <View style={styles.disc}>
            <UploadProgress progress={progress} />
          </View>
        )}
      </View>
    );
  }

  const { media } = source;
  return (
    <Touchable
      aria-label={t(isVideo ? "visual.playVideo" : "visual.openPhoto")}
      onPress={() => navigation.navigate("MediaViewer", { references: [media] })}
      onLongPress={onLongPress}
      style={frameStyle}
    >
      <MediaImage reference={media} rendition="thumbnail" style={StyleSheet.absoluteFill} />
      {isVideo && (
        <>
          <View style={styles.disc}>
            <Icon name="play" size="large" tone="onMedia" />
          </View>
          <VideoBadge durationSec={media.durationSec ?? 0} />
        </>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: "center", justifyContent: "center", backgroundColor: colors.surfaceVariant },
  disc: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.mediaControl,
    pointerEvents: "none",
  },
}));
