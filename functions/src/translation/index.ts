import { logger } from "firebase-functions/logger";
import { MINUTE_MS } from "@domain/time";
import { translateVoiceNoteContract } from "@domain/translation/callables";
import { createAccountCallable } from "../core/callables";
import { createRefusal } from "../core/refusal";
import type { FunctionServices } from "../FunctionServices";
import { runWithinDailyLimit } from "./dailyLimit";

function refuseFailedTranslation(error: unknown): never {
  logger.error("voiceTranslator.translateAudio failed", { error: String(error) });
  throw createRefusal("unavailable", "the voice translator failed");
}

export function createTranslationFunctions(services: FunctionServices) {
  return {
    // The audio and its transcript pass through memory only: neither is stored or logged.
    translateVoiceNote: createAccountCallable(
      translateVoiceNoteContract,
      async ({ audioBase64, targetLanguage }, { account, now }) => {
        const translator = services.voiceTranslator;
        if (!translator) throw createRefusal("unavailable", "voiceTranslator is not configured");
        const audio = Buffer.from(audioBase64, "base64");
        return runWithinDailyLimit(account, now, () =>
          translator.translateAudio(audio, targetLanguage).catch(refuseFailedTranslation),
        );
      },
      { rateLimit: { maxCount: 30, windowMs: MINUTE_MS }, allowsSuspended: true },
    ),
  };
}
