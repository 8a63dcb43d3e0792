import type { Language } from "@domain/accounts/user";
import type { Translation } from "@domain/translation/callables";

export interface VoiceTranslator {
  /** Transcribes MPEG-4 `audio`, then translates the transcript. Rejects when the service fails. */
  translateAudio(audio: Uint8Array, targetLanguage: Language): Promise<Translation>;
}
