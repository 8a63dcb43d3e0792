import { z } from "zod";
import { languageSchema } from "../accounts/user";
import { defineCallable } from "../callable";

/** A five-minute voice note is about 1.8 MB. */
export const MAX_TRANSLATION_AUDIO_BYTES = 3_000_000;
export const MAX_TRANSLATIONS_PER_DAY = 20;

const MAX_AUDIO_BASE64_LENGTH = (MAX_TRANSLATION_AUDIO_BYTES / 3) * 4;

export const translationSchema = z.object({
  /** Empty when the audio holds no speech. */
  text: z.string(),
  /** The ISO 639-1 code of the spoken language, or null when it is unknown. */
  sourceLanguage: z.string().nullable(),
});
export type Translation = z.infer<typeof translationSchema>;

/** Refuses with `translationLimit` past the daily limit, and with `unavailable` on an outage. */
export const translateVoiceNoteContract = defineCallable({
  name: "translateVoiceNote",
  input: z.object({
    /** The decrypted MPEG-4 audio. */
    audioBase64: z.string().min(1).max(MAX_AUDIO_BASE64_LENGTH).pipe(z.base64()),
    targetLanguage: languageSchema,
  }),
  output: translationSchema,
});
