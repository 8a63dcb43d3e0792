import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Language } from "@domain/accounts/user";
import { encodeBase64 } from "@domain/encoding";
import { Failure } from "@domain/failure";
import type { MediaReference } from "@domain/media/mediaReference";
import {
  MAX_TRANSLATION_AUDIO_BYTES,
  translateVoiceNoteContract,
  translationSchema,
  type Translation,
} from "@domain/translation/callables";
import { getFailureReason } from "@/services/firebase/failureReason";
import { readMediaBytes } from "@/services/media/downloadMedia";
import { defineSessionSingleton, type Session } from "@/services/session/session";

const CONSENT_KEY = "translationConsent";

type TranscriptState =
  | { status: "absent" | "translating" }
  | { status: "failed"; reason: string }
  | { status: "ready"; translation: Translation };

async function requestTranslation(session: Session, media: MediaReference, language: Language) {
  const audio = await readMediaBytes(session, media);
  if (audio.length > MAX_TRANSLATION_AUDIO_BYTES) {
    throw new Failure(
      "audioTooLarge",
      `${audio.length} bytes exceed ${MAX_TRANSLATION_AUDIO_BYTES}`,
    );
  }
  return session.call(translateVoiceNoteContract, {
    audioBase64: encodeBase64(audio),
    targetLanguage: language,
  });
}

function createTranscript(
  session: Session,
  cacheKey: string,
  loadTranslation: () => Promise<Translation>,
) {
  const store = createStore<TranscriptState>(() => ({ status: "absent" }));
  void session.cache.read(cacheKey, translationSchema).then((translation) => {
    if (translation) store.setState({ status: "ready", translation }, true);
  });

  async function translateNote(): Promise<void> {
    const { status } = store.getState();
    if (status === "translating" || status === "ready") return;
    store.setState({ status: "translating" }, true);
    try {
      const translation = await loadTranslation();
      await session.cache.writeEvictable(cacheKey, translation);
      store.setState({ status: "ready", translation }, true);
    } catch (error) {
      store.setState({ status: "failed", reason: getFailureReason(error) }, true);
    }
  }

  return { store, translateNote };
}

const getTranscripts = defineSessionSingleton(
  () => new Map<string, ReturnType<typeof createTranscript>>(),
);

/** One voice note's transcript in `language`. It is stored only in this device's encrypted cache. */
export function getTranscript(session: Session, media: MediaReference, language: Language) {
  const cacheKey = `transcripts/${media.key}/${language}`;
  const transcripts = getTranscripts(session);
  const transcript =
    transcripts.get(cacheKey) ??
    createTranscript(session, cacheKey, () => requestTranslation(session, media, language));
  transcripts.set(cacheKey, transcript);
  return transcript;
}

/** Whether the user has accepted, on this device, that translating sends audio to the server. */
export async function hasTranslationConsent(session: Session): Promise<boolean> {
  return (await session.cache.read(CONSENT_KEY, z.boolean())) ?? false;
}

export function saveTranslationConsent(session: Session): Promise<void> {
  return session.cache.writeDurable(CONSENT_KEY, true);
}
