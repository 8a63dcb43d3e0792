import { createHash } from "node:crypto";
import type { Language } from "@domain/accounts/user";
import type { VoiceTranslator } from "../../functions/src/translation/VoiceTranslator";

/** The hash of dev/seed/assets/spanishVoiceNote.m4a. */
const SPANISH_NOTE_SHA256 = "96767f058d8593ecd2f80a3b1322f0a5dcf9bb0897e9cb0a50eb1ca1b8e71b63";

const SPANISH_NOTE_TEXTS: Record<Language, string> = {
  en: "Hi Maya. See you at eight on the terrace. Just bring a jacket, it gets cold up there.",
  es: "Hola Maya. Nos vemos a las ocho en la terraza. Solo trae una chaqueta, que allí arriba hace frío.",
  fr: "Salut Maya. On se voit à huit heures sur la terrasse. Prends juste une veste, il fait froid là-haut.",
};

const STAND_IN_TEXTS: Record<Language, string> = {
  en: "This is the development stand-in for translation. It only knows Tomás's Spanish voice note.",
  es: "Este es el sustituto de traducción para desarrollo. Solo conoce la nota de voz de Tomás.",
  fr: "Ceci est le traducteur factice de développement. Il ne connaît que le message vocal de Tomás.",
};

/** Recognises the seeded Spanish voice note by its hash. It transcribes nothing. */
export function createFakeVoiceTranslator(): VoiceTranslator {
  return {
    async translateAudio(audio, targetLanguage) {
      const isSpanishNote =
        createHash("sha256").update(audio).digest("hex") === SPANISH_NOTE_SHA256;
      return isSpanishNote
        ? { text: SPANISH_NOTE_TEXTS[targetLanguage], sourceLanguage: "es" }
        : { text: STAND_IN_TEXTS[targetLanguage], sourceLanguage: null };
    },
  };
}
