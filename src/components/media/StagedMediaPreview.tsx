import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useSession } from "@/hooks/contexts";
import { findStagedUri, type StagedMedia } from "@/services/media/stagedMedia";
import { VideoBadge } from "./VideoBadge";

interface StagedMediaPreviewProps {
  staged: StagedMedia;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** The thumbnail of a photo or video that is not uploaded yet. */
export function StagedMediaPreview({ staged, accessibilityLabel, style }: StagedMediaPreviewProps) {
  const session = useSession();
  const [thumbnail, setThumbnail] = useState<{ id: string; uri: string }>();

  useEffect(() => {
    void findStagedUri(session, staged, "thumbnail").then(
      (uri) => uri && setThumbnail({ id: staged.id, uri }),
    );
  }, [session, staged]);

  return (
    <View style={[styles.frame, style]}>
      <Image
        source={thumbnail?.id === staged.id ? { uri: thumbnail.uri } : null}
        placeholder={staged.placeholder ? { blurhash: staged.placeholder } : null}
        placeholderContentFit="cover"
        cachePolicy="memory"
        recyclingKey={staged.id}
        accessible={accessibilityLabel !== undefined}
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
      />
      {staged.durationSec !== null && <VideoBadge durationSec={staged.durationSec} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
