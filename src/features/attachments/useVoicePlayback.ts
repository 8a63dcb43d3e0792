import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";
import { Failure } from "@domain/failure";
import { useSession } from "@/hooks/contexts";
import { getMediaUri } from "@/services/media/downloadMedia";
import { findStagedUri } from "@/services/media/stagedMedia";
import type { Session } from "@/services/session/session";
import type { AttachmentSource } from "./attachmentTypes";
import { useCallGuard } from "./useCallGuard";
import { getVoicePlayback } from "./voicePlayback";

async function loadSourceUri(session: Session, source: AttachmentSource): Promise<string> {
  if ("media" in source) return getMediaUri(session, source.media);
  const uri = await findStagedUri(session, source.staged);
  if (uri === null) throw new Failure("notFound", `staged media ${source.staged.id} is missing`);
  return uri;
}

/** One voice note's view of the session's player. Other notes' progress does not re-render it. */
export function useVoicePlayback(messageId: string, source: AttachmentSource) {
  const session = useSession();
  const playback = getVoicePlayback(session);
  const current = useStore(playback.store, (state) =>
    state.current?.noteId === messageId ? state.current : null,
  );
  const rate = useStore(playback.store, (state) => state.rate);
  const runOutsideCall = useCallGuard();
  const note = { id: messageId, loadUri: () => loadSourceUri(session, source) };

  return {
    status: current?.status ?? ("idle" as const),
    positionSec: current?.positionSec ?? 0,
    rate,
    play: () => runOutsideCall(() => void playback.play(note)),
    pause: playback.pause,
    seek: (positionSec: number) => runOutsideCall(() => void playback.seek(note, positionSec)),
    cycleRate: playback.cycleRate,
  };
}

/** Stops the voice note when the user leaves the screen, or a call covers it. */
export function useStopVoicePlaybackOnBlur(): void {
  const playback = getVoicePlayback(useSession());
  useFocusEffect(useCallback(() => playback.stop, [playback]));
}

/** Stops the voice note once `noteIds`, the notes of the focused screen, no longer include it. */
export function useStopVoicePlaybackOnRemoval(noteIds: string[]): void {
  const playback = getVoicePlayback(useSession());
  useFocusEffect(
    useCallback(() => {
      const { current } = playback.store.getState();
      if (current && !noteIds.includes(current.noteId)) playback.stop();
    }, [playback, noteIds]),
  );
}
