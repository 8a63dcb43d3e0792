import type { VoiceTranslator } from "../../functions/src/translation/VoiceTranslator";

export function createFakeVoiceTranslator(): VoiceTranslator | null {
  return null;
}
