import type { MediaReference } from "@domain/media/mediaReference";
import { useBubbleColors } from "@/features/attachments/bubbleColors";
import { useStopVoicePlaybackOnBlur } from "@/features/attachments/useVoicePlayback";
import { VoiceNotePlayer } from "@/features/attachments/VoiceNotePlayer";

/** A preview keeps no recorded levels. */
const FLAT_WAVEFORM = Array.from({ length: 32 }, () => 0.3);

export function ReportedVoiceNote({ reference }: { reference: MediaReference }) {
  const colors = useBubbleColors(false);
  useStopVoicePlaybackOnBlur();
  return (
    <VoiceNotePlayer
      messageId={reference.key}
      source={{ media: reference }}
      waveform={FLAT_WAVEFORM}
      colors={colors}
    />
  );
}
