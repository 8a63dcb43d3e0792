import { join } from "node:path";
import type { MessageContent } from "@domain/chats/payload";
import { uploadSeedVoice } from "./seedMedia";

// Synthesised with espeak-ng. test/fakes/voiceTranslator.ts holds its words and its hash.
const AUDIO_PATH = join(__dirname, "assets", "spanishVoiceNote.m4a");
const DURATION_SEC = 8.3;
/** The file's levels. */
const WAVEFORM = [
  1, 0.93, 0.4, 0.06, 0.06, 0.46, 0.83, 0.45, 0.69, 0.85, 0.57, 0.48, 0.81, 0.33, 0, 0.1, 0.98,
  0.73, 0.64, 0.35, 0.76, 0.6, 0.06, 0.56, 0.62, 0.59, 0.7, 0.66, 0.49, 0.52, 0, 0,
];

/** Uploads the note as `ownerId`'s, and resolves to the content of a message that carries it. */
export async function uploadSpanishVoiceNote(ownerId: string): Promise<MessageContent> {
  const media = await uploadSeedVoice(ownerId, AUDIO_PATH, "audio/mp4", DURATION_SEC);
  return { kind: "voice", media, waveform: WAVEFORM };
}
