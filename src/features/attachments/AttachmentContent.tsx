import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { AttachmentSource } from "./attachmentTypes";
import { useBubbleColors } from "./bubbleColors";
import { VisualAttachment } from "./VisualAttachment";
import { VoiceNotePlayer } from "./VoiceNotePlayer";
import { VoiceTranscript } from "./VoiceTranscript";

interface AttachmentContentProps {
  messageId: string;
  /** The content of a stored or an outgoing message. */
  content: AttachmentSource & ({ kind: "photo" | "video" } | { kind: "voice"; waveform: number[] });
  /** From 0 to 1 while the upload runs. */
  progress?: number | null;
  isOwn: boolean;
  /** The message's time and status. */
  meta: ReactNode;
  onLongPress(): void;
}

/** The inside of a photo, video or voice bubble. A photo or a video has no padding around it. */
export function AttachmentContent({
  messageId,
  content,
  progress = null,
  isOwn,
  meta,
  onLongPress,
}: AttachmentContentProps) {
  const colors = useBubbleColors(isOwn);
  if (content.kind !== "voice") {
    return (
      <View>
        <VisualAttachment source={content} progress={progress} onLongPress={onLongPress} />
        {meta}
      </View>
    );
  }
  return (
    <View style={styles.voiceNote}>
      <VoiceNotePlayer
        messageId={messageId}
        source={content}
        waveform={content.waveform}
        colors={colors}
      />
      {"media" in content ? (
        <VoiceTranscript media={content.media} colors={colors} meta={meta} />
      ) : (
        meta
      )}
    </View>
  );
}

const styles = StyleSheet.create({ voiceNote: { width: 244, maxWidth: "100%" } });
