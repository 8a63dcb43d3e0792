import { createAudioPlayer, type AudioPlayer, type AudioStatus } from "expo-audio";
import { createStore } from "zustand/vanilla";
import { defineSessionSingleton } from "@/services/session/session";
import { setPlaybackAudioMode } from "./audioMode";

const PLAYBACK_RATES = [1, 1.5, 2];
const STATUS_INTERVAL_MS = 100;

interface PlayableNote {
  id: string;
  /** Resolves to the decrypted file. */
  loadUri(): Promise<string>;
}

interface NotePlayback {
  noteId: string;
  status: "loading" | "playing" | "paused" | "failed";
  positionSec: number;
}

/** Without explicit tolerances, iOS may land anywhere in the file. */
function seekPlayer(player: AudioPlayer, positionSec: number): Promise<void> {
  return player.seekTo(positionSec, 0, 0);
}

function createVoicePlayback() {
  const store = createStore<{ current: NotePlayback | null; rate: number }>(() => ({
    current: null,
    rate: 1,
  }));
  let player: AudioPlayer | null = null;
  let releasePlayer: (() => void) | null = null;
  /** Incremented by every stop, so that a download that finishes late starts nothing. */
  let generation = 0;

  function updateCurrent(changes: Partial<NotePlayback>): void {
    store.setState(({ current }) => ({ current: current && { ...current, ...changes } }));
  }

  function stopPlayback(): void {
    generation += 1;
    releasePlayer?.();
    releasePlayer = null;
    player = null;
    store.setState({ current: null });
  }

  function failPlayback(noteId: string): void {
    stopPlayback();
    store.setState({ current: { noteId, status: "failed", positionSec: 0 } });
  }

  function handleStatus(noteId: string, status: AudioStatus): void {
    if (status.error) return failPlayback(noteId);
    if (status.didJustFinish) return stopPlayback();
    if (!status.isLoaded || status.isBuffering) return;
    updateCurrent({
      status: status.playing ? "playing" : "paused",
      positionSec: status.currentTime,
    });
  }

  function openPlayer(noteId: string, uri: string): AudioPlayer {
    const newPlayer = createAudioPlayer(uri, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = newPlayer.addListener("playbackStatusUpdate", (status) =>
      handleStatus(noteId, status),
    );
    releasePlayer = () => {
      subscription.remove();
      newPlayer.pause();
      newPlayer.remove();
      newPlayer.release();
    };
    newPlayer.setPlaybackRate(store.getState().rate, "high");
    return newPlayer;
  }

  async function startPlayback(note: PlayableNote, positionSec: number): Promise<void> {
    stopPlayback();
    const startGeneration = generation;
    store.setState({ current: { noteId: note.id, status: "loading", positionSec } });
    try {
      const [uri] = await Promise.all([note.loadUri(), setPlaybackAudioMode()]);
      if (generation !== startGeneration) return;
      player = openPlayer(note.id, uri);
      if (positionSec > 0) await seekPlayer(player, positionSec);
      if (generation === startGeneration) player.play();
    } catch {
      if (generation === startGeneration) failPlayback(note.id);
    }
  }

  function findPlayer(note: PlayableNote): AudioPlayer | null {
    return store.getState().current?.noteId === note.id ? player : null;
  }

  return {
    store,
    stop: stopPlayback,
    /** Resumes `note`, or starts it in place of any other. */
    async play(note: PlayableNote): Promise<void> {
      const notePlayer = findPlayer(note);
      if (notePlayer) notePlayer.play();
      else await startPlayback(note, 0);
    },
    pause(): void {
      if (player) player.pause();
      else stopPlayback();
    },
    async seek(note: PlayableNote, positionSec: number): Promise<void> {
      const notePlayer = findPlayer(note);
      if (!notePlayer) return startPlayback(note, positionSec);
      updateCurrent({ positionSec });
      await seekPlayer(notePlayer, positionSec);
    },
    /** The rate also applies to the notes that are played later. */
    cycleRate(): void {
      const rate = PLAYBACK_RATES[PLAYBACK_RATES.indexOf(store.getState().rate) + 1] ?? 1;
      player?.setPlaybackRate(rate, "high");
      store.setState({ rate });
    },
  };
}

/** The session's one voice note player, so that two notes never play at once. */
export const getVoicePlayback = defineSessionSingleton((session) => {
  const playback = createVoicePlayback();
  session.onClose(playback.stop);
  return playback;
});
